use actix_web::dev::HttpServiceFactory;
use utoipa_actix_web::OpenApiFactory;

/// Where an area registers its handlers. One list of handlers gives both the server and its OpenAPI
/// document, and a worker is spared the 3 MB that building the document takes.
pub enum Routes<'a, 'b> {
    Server(&'a mut actix_web::web::ServiceConfig),
    Document(&'a mut utoipa_actix_web::service_config::ServiceConfig<'b>),
}

impl Routes<'_, '_> {
    pub fn service(
        &mut self,
        handler: impl HttpServiceFactory + OpenApiFactory + 'static,
    ) -> &mut Self {
        match self {
            Self::Server(config) => _ = config.service(handler),
            Self::Document(config) => _ = config.service(handler),
        }
        self
    }
}

pub(super) fn configure_routes(routes: &mut Routes) {
    crate::ballots::configure_routes(routes);
    crate::campus::configure_routes(routes);
    crate::elections::configure_routes(routes);
    crate::results::configure_routes(routes);
    crate::auth::configure_routes(routes);
    crate::roster::configure_routes(routes);
    crate::users::configure_routes(routes);
    crate::profile_options::configure_routes(routes);
    crate::admin::configure_routes(routes);
    crate::audit::configure_routes(routes);
    crate::photos::configure_routes(routes);
    crate::app_association::configure_routes(routes);
    crate::history::configure_routes(routes);
    crate::notifications::configure_routes(routes);
    crate::live::configure_routes(routes);
}
