//! pdf-extract 0.12 misreads the `first last width` entries of a CID font's `W` array, and a
//! fractional `DW`. Wrong widths put spaces inside words.

use pdf_extract::{Document, Object};

const MAX_CID: i64 = 65_535;

/// Rewrites every CID font's widths in the forms that pdf-extract reads correctly.
pub(super) fn normalize_font_widths(document: &mut Document) {
    let mut fonts = Vec::new();
    for (&id, object) in &document.objects {
        let Ok(font) = object.as_dict() else { continue };
        let Ok(widths) = font.get_deref(b"W", document).and_then(Object::as_array) else {
            continue;
        };
        let mut font = font.clone();
        font.set("W", expand_ranges(widths));
        if let Ok(default_width) = font.get(b"DW").and_then(Object::as_float) {
            font.set("DW", default_width.round() as i64);
        }
        fonts.push((id, font.into()));
    }
    document.objects.extend(fonts);
}

fn expand_ranges(mut entries: &[Object]) -> Vec<Object> {
    let mut expanded = Vec::new();
    loop {
        match entries {
            [
                Object::Integer(first @ 0..=MAX_CID),
                Object::Integer(last @ 0..=MAX_CID),
                width,
                rest @ ..,
            ] => {
                let widths = (*first..=*last).map(|_| width.clone()).collect();
                expanded.extend([Object::Integer(*first), Object::Array(widths)]);
                entries = rest;
            }
            [first, widths, rest @ ..] => {
                expanded.extend([first.clone(), widths.clone()]);
                entries = rest;
            }
            _ => return expanded,
        }
    }
}

#[cfg(test)]
mod tests {
    use pdf_extract::Object::{Array, Integer};

    use super::expand_ranges;

    #[test]
    fn expands_a_range_and_keeps_a_list() {
        let list = Array(vec![Integer(278)]);

        let entries = expand_ranges(&[
            Integer(3),
            list.clone(),
            Integer(36),
            Integer(38),
            Integer(722),
        ]);

        assert_eq!(
            entries,
            [Integer(3), list, Integer(36), Array(vec![Integer(722); 3])]
        );
    }
}
