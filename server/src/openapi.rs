//! The OpenAPI document. `cargo run --example generate_openapi` writes it to `openapi.json`.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::delivery::{ClientFrame, ServerFrame};
use crate::error::ApiError;
use crate::push::{PushClientFrame, PushServerFrame};
use crate::routes;

/// Schemas that no handler mentions, such as socket frames, are listed here.
#[derive(OpenApi)]
#[openapi(
    info(title = "Tacet API"),
    security(("session_token" = [])),
    components(schemas(ApiError, ClientFrame, ServerFrame, PushClientFrame, PushServerFrame))
)]
struct BaseDocument;

pub fn generate_json() -> String {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(routes::configure)
        .split_for_parts();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session_token",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.delete,
        ];
        operations
            .into_iter()
            .flatten()
            .for_each(add_general_errors);
    }
    document
        .to_pretty_json()
        .expect("the document has only string keys")
        + "\n"
}

/// Adds the errors that come from extractors and middleware, unless the handler describes them.
fn add_general_errors(operation: &mut Operation) {
    let has_body = operation.request_body.is_some();
    let has_input = has_body || operation.parameters.is_some();
    // Only public operations override the document's security requirement.
    let needs_session = operation.security.is_none();
    for (applies, status, error_code) in [
        (has_input, "400", "invalid_request"),
        (needs_session, "401", "unauthorized"),
        (has_body, "408", "request_timeout"),
        (has_body, "413", "payload_too_large"),
        (true, "500", "internal_error"),
        (true, "503", "server_busy"),
    ] {
        if applies {
            let content = Content::new(Some(Ref::from_schema_name("ApiError")));
            let response = ResponseBuilder::new()
                .description(error_code)
                .content("application/json", content);
            let responses = &mut operation.responses.responses;
            responses
                .entry(status.to_owned())
                .or_insert(response.into());
        }
    }
}
