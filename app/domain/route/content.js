/** Look-ups in the body of GET /content. */

export function findTemplate(content, { country, visaType, goal }) {
  return content.templates.find(
    (template) =>
      template.country === country && template.visaType === visaType && template.goal === goal,
  );
}

export function findTemplateById(content, templateId) {
  return content.templates.find(({ id }) => id === templateId);
}

export function listPathways(content, template, stage) {
  return content.pathways.filter(
    (pathway) => pathway.stage === stage && template.pathwayKeys.includes(pathway.key),
  );
}

export function findAbsenceRule(content, template, pathway) {
  const ruleId = pathway?.absenceRuleId ?? template.absenceRuleId;
  return content.absenceRules.find((rule) => rule.id === ruleId);
}

export function findRequirementTemplate(content, key) {
  return content.requirements.find((requirement) => requirement.key === key);
}

export function findFee(content, key) {
  return content.fees.find((fee) => fee.key === key);
}
