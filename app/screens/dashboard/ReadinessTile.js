import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { StatTile } from './StatTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { describeReadiness } from '../../domain/explanation/summaries';
import { selectRoadmap } from '../../store/route/selectors';

export function ReadinessTile() {
  const navigation = useNavigation();
  const { readiness } = useSelector(selectRoadmap);
  return (
    <StatTile
      label="Readiness"
      value={`${readiness.percent}%`}
      onPress={() => navigation.navigate('Roadmap')}
    >
      <ProgressBar label="Whole route" percent={readiness.percent} />
      <Text variant="caption">{describeReadiness(readiness)}</Text>
    </StatTile>
  );
}
