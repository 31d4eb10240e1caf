import type { Instant } from '@salver/core/rules/time';
import { createContext, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { space } from '../theme/tokens';

/** What the navigator tells a `Screen` of its place. */
export interface Frame {
  title: string;
  /** Given to a pushed screen, and not to a tab. */
  onBack?(): void;
  /** Whether a tab bar below already keeps clear of the home bar. */
  overTabBar?: boolean;
  openUnsent?(): void;
}

export const FrameContext = createContext<Frame>({ title: '' });

/** What a `Screen` tells the lists and reads inside it. */
export interface Page {
  topRoom: number;
  bottomRoom: number;
  refreshControl?: ReactElement<RefreshControlProps>;
  reportRead?(readAt: Instant | undefined, stale: boolean): void;
}

export const NO_PAGE: Page = { topRoom: space.md, bottomRoom: space.gutter };

export const PageContext = createContext(NO_PAGE);
