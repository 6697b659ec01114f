/** Time on other_work can count towards settlement, and time on other does not. */
export const VISA_TYPE_DESCRIPTIONS = {
  other_work:
    'Only Global Talent, Innovator Founder, Scale-up, Minister of Religion, Sportsperson, Overseas Business Representative, or Tier 1 except Graduate Entrepreneur',
  other: 'Any other visa, including a work visa that is not named above',
};
