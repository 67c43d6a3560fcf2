import { deletionNoticeKinds } from '../deletion/events';
import { evaluationNoticeKinds } from '../evaluations/events';
import { followUpNoticeKinds } from '../follow-up/events';
import { fillIn } from '../language';
import { messageNoticeKinds } from '../messages/events';
import type { NoticeWording } from './wording';

const catalogue = { ...evaluationNoticeKinds, ...followUpNoticeKinds, ...messageNoticeKinds, ...deletionNoticeKinds };

export type NoticeKind = keyof typeof catalogue;

export const noticeKinds: Record<NoticeKind, NoticeWording> = catalogue;

export const noticeKindNames = Object.keys(catalogue) as NoticeKind[];

export const noticePath = ({ kind, recordId }: { kind: NoticeKind; recordId: string }): string =>
  fillIn(noticeKinds[kind].opens, { id: recordId });
