import { runInspection } from './importInspection/runInspection';

// npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
process.chdir(process.env.INIT_CWD ?? '.');

void runInspection(process.argv.slice(2), console).then(exitCode => {
  process.exitCode = exitCode;
});
