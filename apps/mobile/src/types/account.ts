import type { Schemas } from './api';

export type Member = Schemas['MemberPublic'];
export type Role = Member['role'];
export type Invite = Schemas['InvitePublic'];
export type InviteCreate = Schemas['InviteCreate'];

export type Analytics = Schemas['AnalyticsPublic'];
export type AnalyticsScope = 'me' | 'organization';
export type DailyMessageCount = Schemas['DailyMessageCount'];
export type MemberUsage = Schemas['MemberUsage'];
export type TimeSavedTerm = Schemas['TimeSavedTerm'];

export type FeedbackCreate = Schemas['FeedbackCreate'];
