import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEVICE_PROBLEM_ICONS } from '../../constants/deviceProblemIcons';
import { shadows } from '../../constants/tokens';
import { fixDeviceProblem } from '../../services/driver/deviceProblemService';
import { BLOCKING_PROBLEMS, useDeviceProblemStore } from '../../store/deviceProblemStore';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ModalSheet } from '../ui/ModalSheet';
import { Notice } from '../ui/Notice';

const isBlocking = (problem) => BLOCKING_PROBLEMS.includes(problem);
const getTone = (problem) => (isBlocking(problem) ? 'danger' : 'warning');

function DeviceProblemSheet({ problems, onFix, onClose }) {
  const { t } = useTranslation();
  return (
    <ModalSheet
      title={t('driver:problemList.title')}
      onClose={onClose}
      footer={<Button label={t('common:close')} variant="outline" onPress={onClose} />}
    >
      <ListCard>
        {problems.map((problem) => (
          <ListRow
            key={problem}
            icon={DEVICE_PROBLEM_ICONS[problem]}
            tone={getTone(problem)}
            title={t(`driver:problems.${problem}.title`)}
            subtitle={t(`driver:problems.${problem}.summary`)}
            onPress={() => onFix(problem)}
          />
        ))}
      </ListCard>
      <Notice icon={Volume2} message={t('driver:problemList.silentMode')} />
    </ModalSheet>
  );
}

/** Names the most serious device problem. Several problems share the one banner, through a list. */
export function DeviceProblemBanner({ isBlockingOnly = false }) {
  const { t } = useTranslation();
  const allProblems = useDeviceProblemStore((state) => state.problems);
  const [isListOpen, setIsListOpen] = useState(false);
  const fix = useMutation({ mutationFn: fixDeviceProblem });
  const problems = isBlockingOnly ? allProblems.filter(isBlocking) : allProblems;
  const [firstProblem] = problems;
  const hasSeveral = problems.length > 1;

  if (!firstProblem) {
    if (isListOpen) setIsListOpen(false);
    return null;
  }

  return (
    <>
      <Notice
        icon={TriangleAlert}
        tone={getTone(firstProblem)}
        message={t(`driver:problems.${firstProblem}.summary`)}
        actionLabel={
          hasSeveral
            ? t('driver:problemList.showAll', { total: problems.length })
            : t(`driver:problems.${firstProblem}.action`)
        }
        onAction={() => (hasSeveral ? setIsListOpen(true) : fix.mutate(firstProblem))}
        style={shadows.floating}
      />
      {isListOpen && !fix.isPending && (
        <DeviceProblemSheet
          problems={problems}
          onFix={fix.mutate}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
