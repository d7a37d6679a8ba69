import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import DiscardSheet from '../sheets/DiscardSheet';

/** Asks before the screen closes while `isDirty`, unless `getIsSaving()` says that saving closed it. */
export default function DiscardGuard({ isDirty, getIsSaving }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (getIsSaving()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return (
    blockedAction && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
