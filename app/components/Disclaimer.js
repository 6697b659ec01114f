import { FootnoteLink } from './FootnoteLink';

export function Disclaimer() {
  return (
    <FootnoteLink
      url="https://www.gov.uk/guidance/immigration-rules"
      prefix="A planning tool, not legal advice. Check&nbsp;"
      linkText="GOV.UK"
      suffix="."
    />
  );
}
