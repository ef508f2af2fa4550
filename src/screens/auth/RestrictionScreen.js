import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { useBackHandler } from '../../hooks/useBackHandler';
import { openWhatsApp } from '../../services/contactService';
import { dismissRestriction } from '../../services/signInService';
import { useSupportNumber } from '../../store/configStore';
import { useSessionStore } from '../../store/sessionStore';

const APPEARANCES = {
  blocked: { icon: Ban, tone: 'danger' },
  deletion_requested: { icon: Hourglass, tone: 'warning' },
};

/** Shown to an account that is blocked or awaits deletion. */
export function RestrictionScreen() {
  const { t } = useTranslation();
  const supportNumber = useSupportNumber();
  const restriction = useSessionStore((state) => state.restriction);
  useBackHandler(dismissRestriction);
  if (!restriction) return null;

  const openSupport = () =>
    openWhatsApp(supportNumber, t(`auth:restriction.${restriction}.supportMessage`));

  return (
    <Screen
      background="white"
      footer={
        <>
          {supportNumber && (
            <Button
              label={t('auth:restriction.support')}
              icon={MessageCircle}
              onPress={openSupport}
            />
          )}
          <Button
            label={t('auth:restriction.backToSignIn')}
            variant="outline"
            onPress={dismissRestriction}
          />
        </>
      }
    >
      <ScreenContent className="">
        <EmptyState
          {...APPEARANCES[restriction]}
          title={t(`auth:restriction.${restriction}.title`)}
          message={t(`auth:restriction.${restriction}.message`)}
        />
      </ScreenContent>
    </Screen>
  );
}
