import { normalizeIdentifier } from '@fernday/domain';

import type { Email } from '../../functions/src/auth/mailer';
import type { FunctionDefinitions } from '../../functions/src/core/functionDefinitions';
import type { Dependencies } from '../../functions/src/dependencies';
import { createFunctionInvoker } from '../../functions/src/testing/functionInvoker';
import { readRecords } from '../emulators/recordLog';
import { getRunPaths } from '../emulators/runPaths';
import type { DevRequest, DevResponses } from './devActions';
import { expireDrafts } from './expireDrafts';

const MIDNIGHT_JOB_NAMES = ['sealMoments', 'expireGlobePosts'];

interface DevContext {
  definitions: FunctionDefinitions;
  dependencies: Dependencies;
  portOffset: number;
}

async function getLastCode(
  logPath: string,
  address?: string,
): Promise<DevResponses['getLastCode']> {
  const emails = await readRecords<Email>(logPath);
  const email = emails.findLast(({ to }) => !address || to === normalizeIdentifier(address));
  return email ? { email: email.to, code: email.subject.replace(/\D/g, '') } : null;
}

function listJobNames(definitions: FunctionDefinitions): string[] {
  return Object.keys(definitions).filter(name => definitions[name]?.kind === 'job');
}

async function runJobs(definitions: FunctionDefinitions, jobNames: string[]): Promise<void> {
  const { runJob } = createFunctionInvoker(definitions);
  for (const name of jobNames) {
    await runJob(name);
  }
}

export async function runDevAction(
  { definitions, dependencies, portOffset }: DevContext,
  request: DevRequest,
): Promise<DevResponses[DevRequest['action']]> {
  switch (request.action) {
    case 'getLastCode':
      return getLastCode(getRunPaths(portOffset).emailLogPath, request.email);
    case 'sealToday':
      await expireDrafts(dependencies, request.userId);
      return runJobs(definitions, MIDNIGHT_JOB_NAMES);
    case 'runJobs':
      return runJobs(definitions, request.jobNames ?? listJobNames(definitions));
  }
}
