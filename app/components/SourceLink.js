import { FootnoteLink } from './FootnoteLink';
import { formatDate } from '../domain/format';

/** Cites any content row that has sourceUrl and sourceDate. */
export function SourceLink({ source, label = 'GOV.UK source' }) {
  return (
    <FootnoteLink
      url={source.sourceUrl}
      linkText={label}
      suffix={` · as of ${formatDate(source.sourceDate)}`}
    />
  );
}
