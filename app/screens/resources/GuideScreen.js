import { Card } from '../../components/Card';
import { Disclaimer } from '../../components/Disclaimer';
import { SaveButton } from '../../components/SaveButton';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SourceLink } from '../../components/SourceLink';
import { Heading, Text } from '../../components/Text';
import { parseGuideBody } from '../../domain/directory/resources';

/** Shows item, the saved_item form of a resource that has a body. */
export function GuideScreen({ route }) {
  const { item } = route.params;
  return (
    <Screen>
      <ScreenTitle title={item.title} subtitle={item.summary}>
        <SaveButton item={item} />
      </ScreenTitle>
      <Card gap="$md">
        {parseGuideBody(item.body).map(({ isHeading, text }, index) =>
          isHeading ? (
            <Heading key={index} marginTop="$sm">
              {text}
            </Heading>
          ) : (
            <Text key={index}>{text}</Text>
          ),
        )}
        <SourceLink
          source={{ sourceUrl: item.url, sourceDate: item.sourceDate }}
          textAlign="left"
        />
      </Card>
      <Disclaimer />
    </Screen>
  );
}
