use std::{ops::Range, rc::Rc};

use super::{
    phrases::find_key_phrases,
    sentences::{Sentence, split_sentences},
    skills::{Skill, SkillIndex},
    tokens::{Token, split_tokens},
};
use crate::cv::analysis::{Importance, MAX_NAME_CHARACTERS, calculate_weight};

pub enum KeywordKind<'a> {
    Skill(&'a Skill),
    KeyPhrase { stems: Vec<String> },
}

/// One occurrence of a skill or key phrase in an advert.
pub struct Keyword<'a> {
    pub kind: KeywordKind<'a>,
    pub importance: Importance,
    pub sentence: Rc<str>,
    /// Position in `sentence`.
    pub byte_range: Range<usize>,
}

impl Keyword<'_> {
    pub fn get_name(&self) -> String {
        if let KeywordKind::Skill(skill) = self.kind {
            return skill.name.clone();
        }
        let mut characters = self.sentence[self.byte_range.clone()].chars();
        let initial = characters.next().into_iter().flat_map(char::to_uppercase);
        initial.chain(characters).collect()
    }

    pub fn is_key_phrase(&self) -> bool {
        matches!(self.kind, KeywordKind::KeyPhrase { .. })
    }

    pub fn get_weight(&self) -> u32 {
        calculate_weight(self.importance, self.is_key_phrase())
    }
}

/// Returns keywords in the order of `advert_text`.
pub fn extract_keywords<'a>(skills: &'a SkillIndex, advert_text: &str) -> Vec<Keyword<'a>> {
    split_sentences(advert_text)
        .iter()
        .flat_map(|sentence| extract_sentence_keywords(skills, sentence))
        .collect()
}

fn extract_sentence_keywords<'a>(skills: &'a SkillIndex, sentence: &Sentence) -> Vec<Keyword<'a>> {
    let tokens = split_tokens(&sentence.text);
    let mentions = skills
        .find_mentions(&tokens)
        .into_iter()
        .map(|mention| (KeywordKind::Skill(mention.skill), mention.byte_range));
    let phrases = find_key_phrases(&tokens).into_iter().map(|phrase| {
        let stems = phrase.iter().map(Token::to_stem).collect();
        let byte_range = phrase[0].byte_range.start..phrase[phrase.len() - 1].byte_range.end;
        (KeywordKind::KeyPhrase { stems }, byte_range)
    });

    let text: Rc<str> = sentence.text.as_str().into();
    let clauses = sentence.classify_clauses();
    // Of overlapping candidates the first wins: the longest skill, then a phrase.
    let mut covered_bytes = vec![false; text.len()];
    let mut keywords = Vec::new();
    for (kind, byte_range) in mentions.chain(phrases) {
        let coverage = &mut covered_bytes[byte_range.clone()];
        if coverage.contains(&true) || byte_range.len() > MAX_NAME_CHARACTERS {
            continue;
        }
        coverage.fill(true);
        let clause_index = clauses.partition_point(|(offset, _)| *offset <= byte_range.start) - 1;
        keywords.push(Keyword {
            kind,
            importance: clauses[clause_index].1,
            sentence: text.clone(),
            byte_range,
        });
    }
    keywords.sort_by_key(|keyword| keyword.byte_range.start);
    keywords
}
