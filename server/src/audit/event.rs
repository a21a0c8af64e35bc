use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::db::impl_text_enum;
use crate::schema::audit_events;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text)]
pub enum AuditAction {
    ElectionCreated,
    ElectionEdited,
    ElectionPublished,
    ElectionUnpublished,
    ElectionOpened,
    ElectionClosed,
    ElectionCertified,
    ElectionDeleted,
    ElectionDuplicated,
    UpdatePosted,
    OfficerAdded,
    OfficerRemoved,
    PhotoUploaded,
    OptionAdded,
    OptionChanged,
    OptionRemoved,
    RoleChanged,
    DomainAdded,
    DomainRemoved,
    RosterImported,
    RosterStudentAdded,
}
impl_text_enum!(AuditAction);

#[derive(Insertable)]
#[diesel(table_name = audit_events)]
pub struct NewAuditEvent {
    id: Uuid,
    action: AuditAction,
    actor_id: Option<Uuid>,
    subject_id: Option<Uuid>,
    election_id: Option<Uuid>,
    detail: Option<String>,
}

impl NewAuditEvent {
    /// `actor_id` is `None` for the scheduler and the command line.
    pub fn new(action: AuditAction, actor_id: impl Into<Option<Uuid>>) -> Self {
        Self {
            id: Uuid::now_v7(),
            action,
            actor_id: actor_id.into(),
            subject_id: None,
            election_id: None,
            detail: None,
        }
    }

    pub fn with_election(mut self, election_id: Uuid) -> Self {
        self.election_id = Some(election_id);
        self
    }

    pub fn with_subject(mut self, user_id: Uuid) -> Self {
        self.subject_id = Some(user_id);
        self
    }

    /// Events outlive accounts, so `detail` must not hold an address, a name or a student ID.
    pub fn with_detail(mut self, detail: impl ToString) -> Self {
        self.detail = Some(detail.to_string());
        self
    }

    /// Call it in the transaction of the action.
    pub fn insert(self, connection: &mut PgConnection) -> QueryResult<()> {
        self.insert_into(audit_events::table)
            .execute(connection)
            .map(drop)
    }
}
