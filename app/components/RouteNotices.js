import { Notice } from './Notice';
import { useFindSolicitor } from '../hooks/useFindSolicitor';

/** @param {{ notices: import('../domain/explanation/notices').RouteNotice[] }} props */
export function RouteNotices({ notices }) {
  const findSolicitor = useFindSolicitor();
  return notices.map(({ tone, title, text, needsAdvice }) => (
    <Notice
      key={`${title} ${text}`}
      tone={tone}
      title={title}
      text={text}
      actionLabel="Find a solicitor"
      onPress={needsAdvice ? findSolicitor : undefined}
    />
  ));
}
