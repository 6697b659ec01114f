//! The structure of a CV, and its plain-text form: an upper-case line after an empty line is a heading.

use std::sync::LazyLock;

use regex::{Regex, RegexSet};
use serde::Deserialize;

use super::{header::move_name_first, lines::unwrap_lines};

pub const CONTACT_HEADING: &str = "Contact";
pub const PROFILE_HEADING: &str = "Profile";
pub const KEY_SKILLS_HEADING: &str = "Key skills";
pub const EXPERIENCE_HEADING: &str = "Work experience";

/// Each standard heading, and a pattern of the titles that CVs give that section.
const HEADINGS: &[(&str, &str)] = &[
    (
        PROFILE_HEADING,
        "(personal |professional |career |executive )?(profile|summary|statement|objective)|about me|overview",
    ),
    (
        EXPERIENCE_HEADING,
        "(work |professional |relevant |clinical )?experience|(employment|work|career)( history)|employment",
    ),
    (
        "Education",
        "education( (and|&) (training|qualifications))?|academic (background|qualifications)",
    ),
    (
        "Skills",
        "(key |core |technical |clinical )?(skills|competencies)|(areas of )?expertise",
    ),
    ("Qualifications", "(professional )?qualifications"),
    (
        "Certifications",
        "certifications?|certificates|licen[cs]es (and|&) certifications",
    ),
    ("Training", "training|courses|professional development"),
    ("Projects", "(personal |selected )?projects"),
    ("Publications", "publications"),
    ("Awards", "awards( (and|&) [a-z]+)?|honou?rs"),
    (
        "Volunteering",
        "volunteering|volunt(eer|ary) (work|experience)",
    ),
    ("Memberships", "(professional )?(memberships|affiliations)"),
    ("Languages", "languages"),
    (CONTACT_HEADING, "contact( details| information)?"),
    ("Interests", "interests|hobbies( (and|&) interests)?"),
    ("Additional information", "(additional|other) information"),
    ("References", "references|referees"),
];

static HEADING_PATTERNS: LazyLock<RegexSet> = LazyLock::new(|| {
    RegexSet::new(
        HEADINGS
            .iter()
            .map(|(_, pattern)| format!("(?i)^({pattern})[:.]?$")),
    )
    .expect("valid regex")
});
/// A heading in a page's margin is extracted on one line with the text beside it.
static MARGIN_HEADING: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^([A-Z]{5,}(?: [A-Z]{5,})?) (.+)$").expect("valid regex"));

#[derive(Deserialize)]
pub struct Section {
    pub heading: String,
    pub lines: Vec<String>,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Draft {
    /// The name, then contact details.
    pub header_lines: Vec<String>,
    pub sections: Vec<Section>,
}

impl Draft {
    pub fn from_cv_text(cv_text: &str) -> Self {
        let mut draft = Self::default();
        for line in unwrap_lines(cv_text) {
            let is_subheading = draft
                .sections
                .last()
                .is_some_and(|section| section.lines.is_empty());
            if !is_subheading && let Some(section) = parse_section_start(&line) {
                draft.sections.push(section);
            } else if let Some(section) = draft.sections.last_mut() {
                section.lines.push(line);
            } else {
                draft.header_lines.push(line);
            }
        }
        move_name_first(&mut draft.header_lines, cv_text);
        draft
    }

    pub fn to_text(&self) -> String {
        let mut blocks = vec![self.header_lines.join("\n")];
        for Section { heading, lines } in &self.sections {
            if !lines.is_empty() {
                blocks.push(format!("{}\n{}", heading.to_uppercase(), lines.join("\n")));
            }
        }
        blocks.join("\n\n").trim().to_owned()
    }
}

fn parse_section_start(line: &str) -> Option<Section> {
    if let Some(heading) = find_standard_heading(line) {
        return Some(Section {
            heading,
            lines: Vec::new(),
        });
    }
    let captures = MARGIN_HEADING.captures(line)?;
    let has_body_text = captures[2].contains(char::is_lowercase);
    let heading = find_standard_heading(&captures[1]).filter(|_| has_body_text)?;
    Some(Section {
        heading,
        lines: unwrap_lines(&captures[2]),
    })
}

pub fn find_standard_heading(title: &str) -> Option<String> {
    let index = HEADING_PATTERNS.matches(title).into_iter().next()?;
    Some(HEADINGS[index].0.to_owned())
}
