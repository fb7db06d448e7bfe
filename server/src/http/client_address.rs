use std::future::{Ready, ready};
use std::net::{IpAddr, Ipv6Addr};

use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use ipnet::IpNet;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The rate limit key of an unauthenticated request: an IPv4 address or an IPv6 /64 network.
/// It implements neither `Debug` nor `Display`, so it cannot be logged.
#[derive(Clone, PartialEq, Eq, Hash)]
pub struct ClientAddress(IpAddr);

impl ClientAddress {
    fn new(address: IpAddr) -> Self {
        match address {
            IpAddr::V4(_) => Self(address),
            IpAddr::V6(address) => Self(Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into()),
        }
    }
}

impl FromRequest for ClientAddress {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let state: &Data<AppState> = request.app_data().expect("AppState is registered");
        let address = resolve_address(request, &state.config.trusted_proxies);
        ready(address.map(Self::new))
    }
}

/// Each proxy appends its peer to `X-Forwarded-For`, and the client controls everything before
/// that. So the header is read from the right, and only while the hop is a trusted proxy.
fn resolve_address(request: &HttpRequest, trusted_proxies: &[IpNet]) -> ApiResult<IpAddr> {
    let peer_address = request
        .peer_addr()
        .ok_or_else(|| ApiError::invalid_request("the connection has no peer address"))?;
    let mut hops = request
        .headers()
        .get_all(header::X_FORWARDED_FOR)
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .rev()
        .map_while(|hop| str::from_utf8(hop).ok()?.trim().parse::<IpAddr>().ok());

    let mut address = peer_address.ip().to_canonical();
    while trusted_proxies.iter().any(|proxy| proxy.contains(&address)) {
        let Some(hop) = hops.next() else { break };
        address = hop.to_canonical();
    }
    Ok(address)
}
