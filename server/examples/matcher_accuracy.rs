//! Measures the keyword matcher's accuracy on a file of labelled adverts.

use std::{
    ops::Range,
    path::{Path, PathBuf},
};

use clap::Parser;
use serde::Deserialize;
use stayward_server::{
    config::DatabaseConfig,
    cv::matcher::{SkillIndex, extract_keywords},
    database,
};

#[derive(Parser)]
struct Arguments {
    /// A CSV file with the columns sentence_id, word and tag, in BIO format
    labelled_file: PathBuf,
    #[command(flatten)]
    database: DatabaseConfig,
}

#[derive(Deserialize)]
struct LabelledWord {
    sentence_id: String,
    word: String,
    tag: String,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let pool = database::connect_pool(&arguments.database).await?;
    measure_accuracy(
        &SkillIndex::fetch_all(&pool).await?,
        &arguments.labelled_file,
    )
}

fn measure_accuracy(skills: &SkillIndex, path: &Path) -> anyhow::Result<()> {
    let words: Vec<LabelledWord> = csv::Reader::from_path(path)?
        .deserialize()
        .collect::<Result<_, _>>()?;
    let (mut predicted_count, mut correct_count, mut labelled_count, mut found_count) =
        (0, 0, 0, 0);
    for sentence in words.chunk_by(|left, right| left.sentence_id == right.sentence_id) {
        let (text, labelled) = join_words(sentence);
        let predicted = predict_spans(skills, &text);
        predicted_count += predicted.len();
        labelled_count += labelled.len();
        correct_count += count_overlapping(&predicted, &labelled);
        found_count += count_overlapping(&labelled, &predicted);
    }
    let precision = correct_count as f64 / predicted_count as f64;
    let recall = found_count as f64 / labelled_count as f64;
    println!(
        "precision {precision:.3} ({correct_count}/{predicted_count}), recall {recall:.3} ({found_count}/{labelled_count}), F1 {:.3}",
        2.0 * precision * recall / (precision + recall),
    );
    Ok(())
}

/// Returns the sentence's text and the byte ranges of its Skill spans.
fn join_words(sentence: &[LabelledWord]) -> (String, Vec<Range<usize>>) {
    let mut text = String::new();
    let mut spans: Vec<Range<usize>> = Vec::new();
    for LabelledWord { word, tag, .. } in sentence {
        let range = text.len()..text.len() + word.len();
        match (tag.as_str(), spans.last_mut()) {
            ("I-Skill", Some(span)) => span.end = range.end,
            ("B-Skill" | "I-Skill", _) => spans.push(range),
            _ => {}
        }
        text.push_str(word);
        text.push(' ');
    }
    (text, spans)
}

fn predict_spans(skills: &SkillIndex, text: &str) -> Vec<Range<usize>> {
    extract_keywords(skills, text)
        .iter()
        .map(|keyword| {
            let offset = text
                .find(&*keyword.sentence)
                .expect("keyword.sentence is a substring of text");
            offset + keyword.byte_range.start..offset + keyword.byte_range.end
        })
        .collect()
}

fn count_overlapping(spans: &[Range<usize>], others: &[Range<usize>]) -> usize {
    spans
        .iter()
        .filter(|span| {
            others
                .iter()
                .any(|other| span.start < other.end && other.start < span.end)
        })
        .count()
}
