import type { AppContext } from '../../config/context.ts';
import type { LiveSessionRow } from '../../models/liveSession.model.ts';
import type { NewAuditEntry } from '../../services/staff/audit.service.ts';
import {
  cancelLiveSession,
  endLiveSession,
  scheduleLiveSession,
  startLiveSession,
  updateLiveSession,
} from '../../services/live/liveSession.service.ts';
import { listUpcomingLiveSessions } from '../../services/live/liveSessionList.service.ts';
import { requireLiveSession } from '../../services/live/liveSessionLookup.service.ts';
import { searchClosedLiveSessions } from '../../services/live/liveSessionStaff.service.ts';
import { liveSessionInputSchema } from '../../validators/liveSession.validator.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createEditForm } from '../forms/editForm.ts';
import { createOptionalField } from '../forms/fields.ts';
import { createForm } from '../forms/formState.ts';
import { parseListQuery } from '../forms/listQuery.ts';
import { createShopTimeField, formatShopTimeInput } from '../forms/shopTimeField.ts';
import { submitAction, submitForm } from '../forms/submitForm.ts';
import { formatDateTime } from '../rendering/filters.ts';
import { getSessionPath } from './livePaths.ts';

const sessionFormSchema = liveSessionInputSchema.pick({ title: true }).extend({
  startsAt: createShopTimeField(),
  watchUrl: createOptionalField(liveSessionInputSchema.shape.watchUrl),
  replayUrl: createOptionalField(liveSessionInputSchema.shape.replayUrl),
});

function formatSessionValues({ title, startsAt, watchUrl, replayUrl }: LiveSessionRow): object {
  return { title, startsAt: formatShopTimeInput(startsAt), watchUrl, replayUrl };
}

export function buildSessionAuditEntry(
  session: LiveSessionRow,
  description: string,
): NewAuditEntry {
  return { category: 'liveSession', description, targetPath: getSessionPath(session.id) };
}

export function handleListSessions(request: AdminRequest, response: AdminResponse): void {
  const { context } = response.locals;
  response.render('live/sessions', {
    upcomingSessions: listUpcomingLiveSessions(context),
    page: searchClosedLiveSessions(context, parseListQuery(request)),
  });
}

export function handleShowNewSession(_request: AdminRequest, response: AdminResponse): void {
  response.render('live/newSession', { form: createForm() });
}

export function handleScheduleSession(
  _request: AdminRequest,
  response: AdminResponse,
): Promise<void> {
  return submitForm(response, {
    schema: sessionFormSchema,
    save: (input) => {
      const session = scheduleLiveSession(response.locals.context, input);
      const description = `Scheduled “${session.title}” for ${formatDateTime(session.startsAt)}`;
      return {
        redirectPath: getSessionPath(session.id),
        message: `${description}.`,
        audit: buildSessionAuditEntry(session, description),
      };
    },
    fieldsByErrorCode: { START_TIME_PASSED: 'startsAt' },
    renderRefusal: (form) => response.render('live/newSession', { form }),
  });
}

export function handleShowSession(request: AdminRequest<'id'>, response: AdminResponse): void {
  const session = requireLiveSession(response.locals.context, request.params.id);
  const form = createEditForm(formatSessionValues(session));
  response.render('live/details', { session, form });
}

export function handleEditSession(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  const session = requireLiveSession(context, request.params.id);
  return submitForm(response, {
    // The form has a start time only while the session can be moved.
    schema: sessionFormSchema.extend({
      startsAt: createShopTimeField(session.startsAt).optional(),
    }),
    storedValues: formatSessionValues(session),
    save: (changes) => {
      const { title, startsAt } = updateLiveSession(context, session.id, changes);
      const description =
        startsAt === session.startsAt
          ? `Saved the details of “${title}”`
          : `Moved “${title}” to ${formatDateTime(startsAt)}`;
      return {
        redirectPath: `${getSessionPath(session.id)}/details`,
        message: `${description}.`,
        audit: buildSessionAuditEntry(session, description),
      };
    },
    fieldsByErrorCode: { START_TIME_PASSED: 'startsAt' },
    renderRefusal: (form) => response.render('live/details', { session, form }),
  });
}

function createStatusHandler(
  changeStatus: (context: AppContext, id: string) => LiveSessionRow,
  auditVerb: string,
  message: string,
): (request: AdminRequest<'id'>, response: AdminResponse) => void {
  return (request, response) => {
    const { context } = response.locals;
    const session = requireLiveSession(context, request.params.id);
    submitAction(response, {
      redirectPath: getSessionPath(session.id),
      save: () => {
        const isChanged = changeStatus(context, session.id).status !== session.status;
        const description = `${auditVerb} “${session.title}”`;
        return { message, audit: isChanged ? buildSessionAuditEntry(session, description) : [] };
      },
    });
  };
}

export const handleStartSession = createStatusHandler(
  startLiveSession,
  'Started',
  'The sale is on. The app now says “On now”.',
);
export const handleEndSession = createStatusHandler(
  endLiveSession,
  'Ended',
  'The sale has ended. Add its replay under Details.',
);
export const handleCancelSession = createStatusHandler(
  cancelLiveSession,
  'Cancelled',
  'The sale is cancelled and has left the app.',
);
