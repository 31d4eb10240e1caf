import type { RouteGroup } from '../route';

export const noticeRoutes = {} satisfies RouteGroup;

export interface NoticeSocketEvents {
  /** The member has new notices to fetch. */
  'notice.new': Record<string, never>;
}
