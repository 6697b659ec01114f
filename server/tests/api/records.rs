use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, fixtures::*};

#[sqlx::test]
async fn every_field_of_a_route_round_trips(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let application = build_application();
    let visa = build_visa();
    let step = build_route_step(&application);
    let requirement = build_requirement(&step);

    user.put_batch(&[&requirement, &step, &visa, &application])
        .await;

    assert_eq!(
        user.fetch_records().await,
        [application, visa, step, requirement]
    );
}

#[sqlx::test]
async fn later_edit_replaces_the_record(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let visa = build_visa();
    user.put_record(&visa).await;
    let edit = merge_fields(
        &visa,
        json!({ "visaType": "graduate", "updatedAt": LATER_TIME }),
    );

    user.put_record(&edit).await;

    assert_eq!(user.fetch_records().await, [edit]);
}

#[sqlx::test]
async fn edit_that_is_not_later_changes_nothing(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let visa = build_visa();
    user.put_record(&visa).await;

    for updated_at in [EARLIER_TIME, EDIT_TIME] {
        let edit = merge_fields(
            &visa,
            json!({ "visaType": "graduate", "updatedAt": updated_at }),
        );
        user.put_record(&edit).await.assert_status_ok();
    }

    assert_eq!(user.fetch_records().await, [visa]);
}

#[sqlx::test]
async fn delete_leaves_a_tombstone_without_fields(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let visa = build_visa();
    user.put_record(&visa).await;

    user.delete_record(&visa)
        .add_query_param("updatedAt", LATER_TIME)
        .await;

    let expected = json!([{ "type": "visa", "id": visa["id"], "updatedAt": LATER_TIME }]);
    assert_eq!(user.fetch_changes(1).await["tombstones"], expected);
}

#[sqlx::test]
async fn delete_leaves_tombstones_for_children(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let application = build_application();
    let step = build_route_step(&application);
    user.put_batch(&[&application, &step, &build_requirement(&step)])
        .await;

    user.delete_record(&application).await;

    let changes = user.fetch_changes(1).await;
    assert_eq!(changes["tombstones"].as_array().unwrap().len(), 3);
}

#[sqlx::test]
async fn earlier_delete_keeps_the_record(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let visa = build_visa();
    user.put_record(&visa).await;

    user.delete_record(&visa)
        .add_query_param("updatedAt", EARLIER_TIME)
        .await;

    assert_eq!(user.fetch_records().await, [visa]);
}

#[sqlx::test]
async fn replayed_creation_does_not_undo_a_delete(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let visa = build_visa();
    user.put_record(&visa).await;
    user.delete_record(&visa).await;

    user.put_record(&visa).await.assert_status_ok();

    assert!(user.fetch_records().await.is_empty());
}

#[sqlx::test]
async fn same_id_in_another_account_is_a_separate_record(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let visa = build_visa();
    user.put_record(&visa).await;
    let edit = merge_fields(
        &visa,
        json!({ "visaType": "graduate", "updatedAt": LATER_TIME }),
    );

    app.create_user()
        .await
        .put_record(&edit)
        .await
        .assert_status_ok();

    assert_eq!(user.fetch_records().await, [visa]);
}

#[sqlx::test]
async fn batch_with_an_invalid_record_writes_nothing(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let invalid_visa = merge_fields(&build_visa(), json!({ "expiryDate": "2000-01-01" }));

    user.put_batch(&[&build_application(), &invalid_visa])
        .await
        .assert_status_failure();

    assert!(user.fetch_records().await.is_empty());
}

#[sqlx::test]
async fn latest_edit_of_a_record_in_one_batch_wins(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let visa = build_visa();
    let edit = merge_fields(
        &visa,
        json!({ "visaType": "graduate", "updatedAt": LATER_TIME }),
    );
    let tied_edit = merge_fields(&visa, json!({ "updatedAt": LATER_TIME }));

    user.put_batch(&[&visa, &edit, &tied_edit, &visa]).await;

    assert_eq!(user.fetch_records().await, [edit]);
}

#[sqlx::test]
async fn json_syntax_in_text_round_trips(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user().await;
    let text = "null, \"{a,b}\" \\u0000 \n 😀";
    let fields =
        json!({ "kind": "resource", "itemId": "null", "title": text, "tags": [text, "NULL"] });

    user.put_record(&build_record("saved_item", fields.clone()))
        .await;

    user.get("/sync")
        .await
        .assert_json_contains(&json!({ "records": [fields] }));
}
