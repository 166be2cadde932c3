import { useState } from 'react';

import { ProGate } from '@/components/paywall/ProGate';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useIsPro } from '@/hooks/entitlement';
import { useLists } from '@/hooks/lists';
import { useRouteParameter } from '@/hooks/useRouteParameter';

import { ListForm } from './ListForm';

function StoredListForm({ listId }: { listId: string }) {
  const lists = useLists();
  // Read once, so that neither a sync nor the deletion of the list replaces an open form.
  const [list] = useState(() => lists.find(({ id }) => id === listId));
  return list?.kind === 'custom' ? <ListForm originalList={list} /> : <NotFoundScreen />;
}

/** `listId` edits that custom list. Without it, the form creates one. */
export function ListEditorScreen() {
  const listId = useRouteParameter('listId');
  const isPro = useIsPro();
  // A lapse must not unmount an open form. Saving it then leads to the Paywall.
  const [isUnlocked, setIsUnlocked] = useState(isPro);
  if (isPro && !isUnlocked) setIsUnlocked(true);

  if (!isUnlocked) return <ProGate feature="customLists" />;
  return listId ? (
    <StoredListForm key={listId} listId={listId} />
  ) : (
    <ListForm originalList={null} />
  );
}
