import { normalizeIdentifier } from '@fernday/domain';

import type { Email } from '../../functions/src/auth/mailer';
import type { FunctionDefinitions } from '../../functions/src/core/functionDefinitions';
import { deleteDocuments } from '../../functions/src/core/paging';
import type { Dependencies } from '../../functions/src/dependencies';
import { readRecords } from '../emulators/recordLog';
import { getRunPaths } from '../emulators/runPaths';
import type { DevRequest, DevResponses, RecordedPush } from './devActions';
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

async function listPushes(logPath: string, userId: string): Promise<DevResponses['listPushes']> {
  const pushes = await readRecords<RecordedPush>(logPath);
  return { pushes: pushes.filter(({ token }) => token.startsWith(`${userId}_`)) };
}

async function runJobs(definitions: FunctionDefinitions, jobNames?: string[]): Promise<void> {
  for (const name of jobNames ?? Object.keys(definitions)) {
    const definition = definitions[name];
    if (definition?.kind === 'job') {
      await definition.run({ scheduleTime: new Date().toISOString() });
    }
  }
}

export async function runDevAction(
  { definitions, dependencies, portOffset }: DevContext,
  request: DevRequest,
): Promise<DevResponses[DevRequest['action']]> {
  const { emailLogPath, pushLogPath } = getRunPaths(portOffset);
  switch (request.action) {
    case 'getLastCode':
      return getLastCode(emailLogPath, request.email);
    case 'listPushes':
      return listPushes(pushLogPath, request.userId);
    case 'sealToday':
      await expireDrafts(dependencies, request.userId);
      return runJobs(definitions, MIDNIGHT_JOB_NAMES);
    case 'runJobs':
      return runJobs(definitions, request.jobNames);
    case 'resetRateLimits':
      return deleteDocuments(dependencies.firestore.collection('rateLimits'));
  }
}
