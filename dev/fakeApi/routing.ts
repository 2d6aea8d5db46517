import type {Company, Database, Session} from './database';
import {Refusal} from './refusals';
import {isBefore, sortByTime} from '../../core/common/time';
import type {Actor} from '../../core/permissions/permissions';
import type {Page} from '../../src/api/api';

const DEFAULT_PAGE_LIMIT = 50;

export interface FakeRequest {
  method: string;
  url: string;
  params?: Partial<Record<string, string | number>>;
  body?: unknown;
  accessToken?: string;
}

export interface FakeResponse<Data = unknown> {
  status: number;
  data: Data;
}

export interface RequestContext extends FakeRequest {
  database: Database;
  /** The `:id` segment of the route. */
  id: string;
}

export interface MemberContext extends RequestContext {
  session: Session;
  actor: Actor;
  company: Company;
}

type Handler<Context> = (context: Context) => FakeResponse;

/** Handlers by method and path, such as `PATCH /voyages/:id`. */
export type Routes = Record<string, Handler<RequestContext>>;

export const NO_CONTENT: FakeResponse = {status: 204, data: undefined};

export function getSession({database, accessToken = ''}: RequestContext): Session {
  const session = [...database.sessions].find(({accessTokens}) => accessTokens.has(accessToken));
  if (!session) {
    throw new Refusal(401, 'unauthenticated');
  }
  return session;
}

export function requireMember(handler: Handler<MemberContext>): Handler<RequestContext> {
  return context => {
    const session = getSession(context);
    const {userId, membership} = session.user;
    const company = membership && context.database.companies.get(membership.companyId);
    if (!company) {
      throw new Refusal(403, 'forbidden');
    }
    return handler({...context, session, company, actor: {userId, ...membership}});
  };
}

/** Returns the page of `items` that `params` asks for, newest first. */
export function createPage<Item>(
  items: Item[],
  getTime: (item: Item) => string,
  {limit = DEFAULT_PAGE_LIMIT, before, cursor = before}: FakeRequest['params'] = {},
): Page<Item> {
  const remainingItems = sortByTime(items, getTime)
    .reverse()
    .filter(item => !cursor || isBefore(getTime(item), String(cursor)));
  const pageItems = remainingItems.slice(0, Number(limit));
  const lastItem = pageItems.at(-1);
  const hasNextPage = lastItem !== undefined && remainingItems.length > pageItems.length;
  return {items: pageItems, nextCursor: hasNextPage ? getTime(lastItem) : null};
}
