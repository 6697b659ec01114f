//! Recovers logical lines from text that a page width has wrapped.

use std::sync::LazyLock;

use regex::Regex;

pub const BULLET: &str = "• ";
const MIN_WRAPPED_LINE_BYTES: usize = 25;

/// `\p{Co}` covers the private-use characters of the Symbol and Wingdings fonts.
static BULLET_PREFIX: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^(?:[•●○◦▪■‣➢►✓\p{Co}]\s*|[-–*·]\s+)").expect("valid regex"));
static INCOMPLETE_ENDING: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?:[,&]|\s(?:a|an|and|as|at|by|for|from|in|of|or|over|the|to|using|with))$")
        .expect("valid regex")
});
/// A lower-case word, which excludes e-mail addresses, URLs and names such as eBay.
static LOWERCASE_START: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^[\p{Ll}'’-]+[,.;)]?(?:\s|$)").expect("valid regex"));

/// Returns the non-empty lines of `text`, with wrapped lines joined and every list marker as `BULLET`.
pub fn unwrap_lines(text: &str) -> Vec<String> {
    let mut lines: Vec<String> = Vec::new();
    for line in text
        .lines()
        .map(normalize_line)
        .filter(|line| !line.is_empty())
    {
        match lines.last_mut() {
            Some(previous) if is_continuation(previous, &line) => {
                if !previous.ends_with(['-', '/', ' ']) {
                    previous.push(' ');
                }
                previous.push_str(&line);
            }
            _ => lines.push(line),
        }
    }
    lines.retain(|line| line != BULLET);
    lines
}

fn normalize_line(line: &str) -> String {
    let line = line.split_whitespace().collect::<Vec<_>>().join(" ");
    BULLET_PREFIX.replace(&line, BULLET).into_owned()
}

fn is_continuation(previous: &str, line: &str) -> bool {
    if line.starts_with(BULLET) {
        return false;
    }
    let can_continue =
        previous.len() >= MIN_WRAPPED_LINE_BYTES && !previous.ends_with(['.', ':', '!', '?']);
    let completes_bullet = previous.starts_with(BULLET)
        && line.ends_with('.')
        && line
            .rsplit(' ')
            .next()
            .is_some_and(|word| LOWERCASE_START.is_match(word));
    previous == BULLET
        || can_continue
            && (completes_bullet
                || LOWERCASE_START.is_match(line)
                || INCOMPLETE_ENDING.is_match(previous))
}

#[cfg(test)]
mod tests {
    use super::unwrap_lines;

    #[test]
    fn joins_a_wrapped_bullet() {
        let lines = unwrap_lines("- Cut the waiting time of the clinic by\r\n\r\n40% in a year");

        assert_eq!(
            lines,
            ["• Cut the waiting time of the clinic by 40% in a year"]
        );
    }

    #[test]
    fn keeps_the_next_employer_apart_from_a_bullet() {
        assert_eq!(
            unwrap_lines("• Ran the night shift of a large ward\nAcme Care Ltd.").len(),
            2
        );
    }

    #[test]
    fn keeps_an_email_address_on_its_own_line() {
        assert_eq!(
            unwrap_lines("Registered nurse in acute medicine\namara@example.com").len(),
            2
        );
    }
}
