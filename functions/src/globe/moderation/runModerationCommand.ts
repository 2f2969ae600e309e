import {
  banUser,
  type ModerationDependencies,
  removePost,
  restorePost,
  unbanUser,
} from './actions';
import { listReports } from './listReports';

const USAGE =
  'Expected one of: reports, remove <postId>, restore <postId>, ban <userId>, unban <userId>';

const ACTIONS = new Map([
  ['remove', { runAction: removePost, result: 'Removed post' }],
  ['restore', { runAction: restorePost, result: 'Restored post' }],
  ['ban', { runAction: banUser, result: 'Banned user' }],
  ['unban', { runAction: unbanUser, result: 'Unbanned user' }],
]);

async function executeCommand(
  dependencies: ModerationDependencies,
  args: string[],
): Promise<string> {
  const [commandName = '', id] = args;
  if (commandName === 'reports' && args.length === 1) {
    return JSON.stringify(await listReports(dependencies), null, 2);
  }
  const action = ACTIONS.get(commandName);
  if (!action || !id || args.length > 2) {
    throw new Error(USAGE);
  }
  await action.runAction(dependencies, id);
  return `${action.result} ${id}`;
}

/** Runs the operator command of docs/moderation.md and returns its exit code. */
export async function runModerationCommand(
  dependencies: ModerationDependencies,
  args: string[],
  output: Pick<Console, 'log' | 'error'>,
): Promise<number> {
  try {
    output.log(await executeCommand(dependencies, args));
    return 0;
  } catch (error) {
    output.error(String(error));
    return 1;
  }
}
