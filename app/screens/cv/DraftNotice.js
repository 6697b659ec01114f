import { Sparkles } from '@tamagui/lucide-icons/icons/Sparkles';

import { Notice } from '../../components/Notice';

const METHOD_DESCRIPTIONS = {
  keyword_matcher: 'Made by matching words with the advert.',
  language_model: 'Made by an AI language model.',
};

export function DraftNotice({ method }) {
  return (
    <Notice
      icon={Sparkles}
      title="AI draft – review before use"
      text={METHOD_DESCRIPTIONS[method]}
    />
  );
}
