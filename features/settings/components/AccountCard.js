import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import ListRow from '../../../components/ListRow';
import { hasProPlan } from '../../../domain/plans';
import { useCompany, useIsOwner, useUser } from '../../../hooks/useRecords';
import { useSessionState } from '../../../hooks/useSession';
import { useSignInMethods } from '../hooks/useSignInMethods';
import NameSheet from './NameSheet';
import PasswordSheet from './PasswordSheet';

export default function AccountCard() {
  const navigation = useNavigation();
  const user = useUser();
  const company = useCompany();
  const isOwner = useIsOwner();
  const { account } = useSessionState();
  const { hasPassword } = useSignInMethods();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  if (!user) return null;
  return (
    <>
      <Card>
        <ListRow
          title={user.name}
          subtitle={account?.email}
          leading={<Avatar name={user.name} size={48} tone="blue" />}
          accessibilityHint="Changes your name"
          hasChevron
          onPress={() => setOpenSheet('name')}
        />
        {hasPassword && (
          <LinkRow
            icon="key-outline"
            title="Change password"
            onPress={() => setOpenSheet('password')}
          />
        )}
        {isOwner && (
          <LinkRow
            icon="card-outline"
            title="Subscription"
            subtitle={hasProPlan(company) ? 'Setout Pro' : 'Free plan'}
            onPress={() => navigation.navigate('Subscription')}
          />
        )}
      </Card>
      {openSheet === 'name' && <NameSheet user={user} onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </>
  );
}
