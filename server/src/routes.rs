//! The one registration of each route, for both the server and the OpenAPI document.

use utoipa_actix_web::service_config::ServiceConfig;

use crate::{delivery, health};

pub fn configure(config: &mut ServiceConfig) {
    config.service(health::get_health);
    config.service(delivery::open_socket);
}
