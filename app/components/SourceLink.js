import { FootnoteLink } from './FootnoteLink';
import { formatDate } from '../domain/format';

/** Cites any content row that has sourceUrl and sourceDate. */
export function SourceLink({ source, label = 'GOV.UK source', textAlign }) {
  return (
    <FootnoteLink
      url={source.sourceUrl}
      textAlign={textAlign}
      linkText={label}
      suffix={` · as of ${formatDate(source.sourceDate)}`}
    />
  );
}
