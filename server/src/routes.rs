//! The one registration of each route, for both the server and the OpenAPI document.

use utoipa_actix_web::service_config::ServiceConfig;

use crate::rooms::join_requests;
use crate::{accounts, attachments, blocks, delivery, device_keys, health, push, rooms, sessions};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(health::get_health)
        .service(accounts::lookup::check_username)
        .service(accounts::lookup::find_user)
        .service(accounts::lookup::get_profile)
        .service(accounts::handlers::create_account)
        .service(accounts::handlers::change_password)
        .service(accounts::deletion::delete_account)
        .service(sessions::handlers::create_session)
        .service(sessions::handlers::delete_session)
        .service(device_keys::handlers::create_device_key)
        .service(device_keys::handlers::list_device_keys)
        .service(device_keys::handlers::revoke_device_key)
        .service(blocks::handlers::list_blocks)
        .service(blocks::handlers::block_account)
        .service(blocks::handlers::unblock_account)
        .service(rooms::handlers::create_room)
        .service(rooms::handlers::list_rooms)
        .service(rooms::handlers::get_room)
        .service(rooms::handlers::get_room_preview)
        .service(rooms::handlers::set_code_phrase)
        .service(rooms::member_handlers::remove_member)
        .service(rooms::member_handlers::set_member_role)
        .service(join_requests::requester_handlers::create_join_request)
        .service(join_requests::requester_handlers::list_own_join_requests)
        .service(join_requests::requester_handlers::dismiss_join_request)
        .service(join_requests::admin_handlers::list_room_join_requests)
        .service(join_requests::admin_handlers::decide_join_requests)
        .service(attachments::upload::upload_attachment)
        .service(attachments::download::download_attachment)
        .service(attachments::download::confirm_attachment)
        .service(delivery::open_socket)
        .service(push::handlers::set_push_token)
        .service(push::handlers::delete_push_token)
        .service(push::handlers::send_test_push)
        .service(push::open_push_socket);
}
