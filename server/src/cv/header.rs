//! Puts the author's name alone on the first line of a CV's header.

use std::sync::LazyLock;

use regex::Regex;

use super::matcher::{is_job_title, split_tokens};

static LABEL: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i)^(?:curriculum vitae|cv|r[eé]sum[eé]|(?:full )?name)(?:$| ?[:–—-] ?| of )")
        .expect("valid regex")
});
/// One to five words, and whatever follows them after a separator.
static NAME_LINE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"^(?<name>\p{Lu}[^\s0-9@,:/]*(?: \pL[^\s0-9@,:/]*){0,4})(?: [|·•–—-] (?<details>.+))?$",
    )
    .expect("valid regex")
});

pub fn move_name_first(header_lines: &mut Vec<String>, cv_text: &str) {
    header_lines.retain_mut(|line| {
        *line = LABEL.replace(line, "").into_owned();
        !line.is_empty()
    });
    let starts_with_job_title = header_lines
        .first()
        .is_some_and(|line| parse_name_line(line).is_none() && is_job_title(&split_tokens(line)));
    let name_index = usize::from(starts_with_job_title);
    join_wrapped_name(header_lines, name_index, cv_text);
    if let Some((name, details)) = header_lines
        .get(name_index)
        .and_then(|line| parse_name_line(line))
    {
        header_lines.splice(name_index..=name_index, details);
        header_lines.insert(0, name);
    }
}

fn parse_name_line(line: &str) -> Option<(String, Option<String>)> {
    let captures = NAME_LINE.captures(line)?;
    let name = &captures["name"];
    let details = captures
        .name("details")
        .map(|text| text.as_str().to_owned());
    (!is_job_title(&split_tokens(name))).then(|| (name.to_owned(), details))
}

/// Two one-word lines can be a name and a city, so they are joined only if `cv_text` repeats the pair, as an e-mail address does.
fn join_wrapped_name(lines: &mut Vec<String>, index: usize, cv_text: &str) {
    let Some(name) = lines.get(index..index + 2).map(|pair| pair.join(" ")) else {
        return;
    };
    let is_two_words = name.split(' ').count() == 2 && NAME_LINE.is_match(&name);
    if is_two_words
        && extract_letters(cv_text)
            .matches(&extract_letters(&name))
            .count()
            > 1
    {
        lines.splice(index..index + 2, [name]);
    }
}

fn extract_letters(text: &str) -> String {
    text.to_lowercase().matches(char::is_alphabetic).collect()
}
