import { use, useEffect, useState } from 'react';
import { create } from 'zustand';
import { useTranslation } from '../i18n/useTranslation';
import { useRecentActions } from '../state/actions/act';
import { dismissNotice, useNotices } from '../state/actions/notices';
import { services } from '../state/services';
import { OnTop } from '../ui/onTop';
import { Toast } from '../ui/Toast';
import { noticeText } from './actions/messageText';

/** Long enough to read in a hurry. A failure, a leaner answer or an offer to undo stays until it is dismissed or replaced. */
const SHOWN_MS = 5000;

/** The top screen's hosts, numbered as they mounted. Only the last shows the notice: it is in the uppermost dialog. */
const useHosts = create<{ ids: number[] }>(() => ({ ids: [] }));
let lastId = 0;

const openRecent = () => services().navigator.open('recent', {});

/** `Page`, `SheetPage` and `Dialog` each hold one. In a sheet, an older notice would seem to be about the sheet. */
export function NoticeHost({ newOnly }: { newOnly?: boolean }) {
  const { t } = useTranslation();
  const [id] = useState(() => ++lastId);
  const isUncovered = use(OnTop);
  const onTop = useHosts(({ ids }) => isUncovered && id >= Math.max(...ids));
  const [older] = useState(newOnly && useNotices.getState().notice);
  const notice = useNotices((state) =>
    onTop && state.notice !== older && !state.notice?.folded ? state.notice : null,
  );
  const hasEarlier = useRecentActions(
    ({ actions }) => notice !== null && actions.some(({ undo }) => undo !== notice.undo),
  );

  useEffect(() => {
    if (!isUncovered) return;
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isUncovered]);

  useEffect(() => {
    if (!notice || notice.undo || notice.leaner?.length || notice.tone === 'error') return;
    const timer = setTimeout(() => dismissNotice(notice.id), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { undo } = notice;
  return (
    <Toast
      text={noticeText(notice, t)}
      failure={notice.tone === 'error'}
      action={undo && { label: t('common.undo'), onPress: undo, testID: 'undo' }}
      more={
        hasEarlier ? { hint: t('actions.recent'), onPress: openRecent, testID: 'notice-recent' } : undefined
      }
      closeLabel={t('common.close')}
      onClose={() => dismissNotice(notice.id)}
    />
  );
}
