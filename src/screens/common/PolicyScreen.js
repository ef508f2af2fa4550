import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchPolicy } from '../../api/accountApi';
import { Card } from '../../components/ui/Card';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { SkeletonBlock, SkeletonList } from '../../components/ui/Skeleton';
import { Heading, SecondaryText, Text } from '../../components/ui/Text';
import { colors } from '../../constants/tokens';

function SectionSkeleton() {
  return (
    <Card>
      <SkeletonBlock className="mb-1 h-5 w-2/5" />
      <SkeletonBlock className="h-3" />
      <SkeletonBlock className="h-3" />
      <SkeletonBlock className="h-3" />
      <SkeletonBlock className="h-3 w-3/5" />
    </Card>
  );
}

function PolicySection({ section: { heading, paragraphs } }) {
  return (
    <Card>
      <Heading size={18}>{heading}</Heading>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color={colors.foreground.muted}>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

export function PolicyScreen() {
  const { t } = useTranslation();
  const policyQuery = useQuery({ queryKey: ['policy'], queryFn: fetchPolicy });
  return (
    <Screen title={t('account:policy.title')}>
      <ScreenContent>
        <QueryContent
          query={policyQuery}
          skeleton={<SkeletonList count={4} item={<SectionSkeleton />} />}
          errorTitle={t('account:policy.loadFailed')}
        >
          {({ sections, version }) => (
            <>
              {sections.map((section) => (
                <PolicySection key={section.heading} section={section} />
              ))}
              <SecondaryText align="center">
                {t('account:policy.version', { version })}
              </SecondaryText>
            </>
          )}
        </QueryContent>
      </ScreenContent>
    </Screen>
  );
}
