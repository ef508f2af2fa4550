import Constants from 'expo-constants';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProfileCard } from '../../components/account/ProfileCard';
import {
  DeletionRow,
  RoleSwitchRow,
  SavedPhoneRow,
  SignOutRow,
} from '../../components/account/SettingsRows';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { SecondaryText } from '../../components/ui/Text';
import { Tricycle } from '../../components/ui/Tricycle';
import { useConfig } from '../../store/configStore';
import { useCurrentUser } from '../../store/sessionStore';
import { useSignInStore } from '../../store/signInStore';

function AppCredits() {
  const { t } = useTranslation();
  const config = useConfig();
  return (
    <View className="grow items-center justify-end gap-0.5 px-4 pt-4">
      <Tricycle width={56} />
      <SecondaryText weight="semibold" align="center">
        {t('account:about.version', { version: Constants.expoConfig?.version })}
      </SecondaryText>
      {config && (
        <SecondaryText size={12} align="center">
          {t('account:about.mapCredit', { credit: config.mapCredit })}
        </SecondaryText>
      )}
    </View>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasSavedPhone = useSignInStore((state) => state.savedPhone !== null);
  if (!user) return null;

  const isAdmin = user.role === 'admin';
  return (
    <Screen title={t('account:menu.settings')}>
      <ScreenContent>
        <ProfileCard user={user} onEdit={() => navigation.navigate('EditProfile')} />
        <ListCard>
          {!isAdmin && <RoleSwitchRow currentRole={user.role} />}
          {hasSavedPhone && <SavedPhoneRow />}
          <ListRow
            icon={ShieldCheck}
            title={t('account:policy.title')}
            onPress={() => navigation.navigate('Policy')}
          />
        </ListCard>
        <ListCard>
          <SignOutRow />
          {!isAdmin && <DeletionRow />}
        </ListCard>
        <AppCredits />
      </ScreenContent>
    </Screen>
  );
}
