import type { TFunction } from 'i18next';
import type { Notice, NoticeMessage } from '../../state/actions/notices';
import { moveText } from '../answer/moveText';

export function messageText(message: NoticeMessage, t: TFunction): string {
  const done = 'text' in message ? message.text : t(`actions.notice.${message.code}`);
  return message.name ? `${done} · ${message.name}` : done;
}

export function noticeText({ message, leaner = [] }: Notice, t: TFunction): string {
  const moves = leaner.map((move) => moveText(move, t)).join(', ');
  return moves ? `${messageText(message, t)}\n${t('actions.leaner')} ${moves}` : messageText(message, t);
}
