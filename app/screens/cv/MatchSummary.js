import { Check } from '@tamagui/lucide-icons/icons/Check';
import { CircleAlert } from '@tamagui/lucide-icons/icons/CircleAlert';

import { DraftNotice } from './DraftNotice';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressCard } from '../../components/ProgressCard';
import { Heading, Text } from '../../components/Text';
import { getMatchLevel } from '../../domain/cv/cvDocs';

const IMPORTANCE_CHIPS = {
  essential: { label: 'Essential', tone: 'warning' },
  desirable: { label: 'Desirable', tone: 'neutral' },
};

export function MatchSummary({ cvDoc }) {
  const { matchScore, jobTitle, employer, matchedSkills, gaps, gapDetails } = cvDoc;
  return (
    <>
      <ProgressCard percent={matchScore} title={getMatchLevel(matchScore).label}>
        <Text variant="caption">{jobTitle}</Text>
        {employer ? <Text variant="caption">{employer}</Text> : null}
      </ProgressCard>
      <DraftNotice method={cvDoc.analysisMethod} />
      <Heading>In your CV</Heading>
      {matchedSkills.length > 0 ? (
        <ChipGroup>
          {matchedSkills.map((skill) => (
            <Chip key={skill} icon={Check} label={skill} />
          ))}
        </ChipGroup>
      ) : (
        <Text color="$muted">Your CV names none of the skills in this advert.</Text>
      )}
      <Heading>Gaps</Heading>
      {gaps.length > 0 ? (
        <ListCard>
          {gaps.map((skill) => (
            <GapRow key={skill} skill={skill} {...gapDetails[skill]} />
          ))}
        </ListCard>
      ) : (
        <Notice tone="primary" text="Your CV names every skill that we found in this advert." />
      )}
    </>
  );
}

function GapRow({ skill, sentence, importance }) {
  const chip = IMPORTANCE_CHIPS[importance];
  return (
    <ListRow icon={CircleAlert} tone="warning" title={skill} subtitle={sentence && `“${sentence}”`}>
      {chip && <Chip {...chip} alignSelf="flex-start" marginTop={2} />}
    </ListRow>
  );
}
