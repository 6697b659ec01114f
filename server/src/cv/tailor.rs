//! The built-in tailored CV: the user's own lines, with those that the advert asks for first.

use std::cmp::Reverse;

use super::{
    draft::{
        CONTACT_HEADING, Draft, EXPERIENCE_HEADING, KEY_SKILLS_HEADING, PROFILE_HEADING, Section,
    },
    facts::contains_date,
    lines::{BULLET, unwrap_lines},
    matcher::{Evidence, Keyword, KeywordKind, SkillIndex, rank_keywords},
};

const MAX_KEY_SKILL_COUNT: usize = 12;
const MIN_SENTENCE_WORD_COUNT: usize = 8;

pub fn tailor_cv(skills: &SkillIndex, cv_text: &str, advert_text: &str) -> Draft {
    let keywords = rank_keywords(skills, advert_text);
    let mut draft = Draft::from_cv_text(cv_text);
    for section in &mut draft.sections {
        if section.heading == EXPERIENCE_HEADING {
            restore_bullets(&mut section.lines);
        }
        sort_bullets(&mut section.lines, skills, &keywords);
    }
    sort_bullets(&mut draft.header_lines, skills, &keywords);

    let is_introduction =
        |section: &&Section| matches!(section.heading.as_str(), CONTACT_HEADING | PROFILE_HEADING);
    let index = draft.sections.iter().take_while(is_introduction).count();
    draft
        .sections
        .insert(index, build_key_skills(skills, cv_text, &keywords));
    draft
}

/// Some PDFs draw bullets as shapes, so their lists are extracted as consecutive sentences.
fn restore_bullets(lines: &mut [String]) {
    let is_sentence = |line: &str| {
        !line.starts_with(BULLET)
            && line.ends_with('.')
            && line.split(' ').count() >= MIN_SENTENCE_WORD_COUNT
    };
    let runs = lines.chunk_by_mut(|left, right| is_sentence(left) && is_sentence(right));
    for line in runs.filter(|run| run.len() > 1).flatten() {
        line.insert_str(0, BULLET);
    }
}

/// Sorts only within a run of bullets, so that no achievement moves to another employer.
fn sort_bullets(lines: &mut [String], skills: &SkillIndex, keywords: &[Keyword]) {
    // A bullet with a date can be the title of a job or course, which the next bullets describe.
    let is_movable =
        |line: &str| line.starts_with(BULLET) && !line.ends_with(':') && !contains_date(line);
    for bullets in lines.chunk_by_mut(|left, right| is_movable(left) && is_movable(right)) {
        bullets.sort_by_cached_key(|line| {
            let evidence = Evidence::from_line(skills, line);
            let supported = keywords
                .iter()
                .filter(|keyword| evidence.supports_keyword(keyword));
            Reverse(supported.map(Keyword::get_weight).sum::<u32>())
        });
    }
}

/// Omits qualifications, which are true only in the CV's exact words.
fn build_key_skills(skills: &SkillIndex, cv_text: &str, keywords: &[Keyword]) -> Section {
    let evidence = Evidence::from_cv_text(skills, cv_text);
    let names: Vec<_> = keywords
        .iter()
        .filter(|keyword| matches!(keyword.kind, KeywordKind::Skill(skill) if !skill.is_qualification()))
        .filter(|keyword| evidence.iter().any(|line| line.supports_keyword(keyword)))
        .take(MAX_KEY_SKILL_COUNT)
        .map(Keyword::get_name)
        .collect();
    Section {
        heading: KEY_SKILLS_HEADING.to_owned(),
        lines: unwrap_lines(&names.join(", ")),
    }
}
