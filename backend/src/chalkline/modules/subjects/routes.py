from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role
from chalkline.common.pagination import PageQuery
from chalkline.common.setup_writes import define_setup_write
from chalkline.modules.auth.access import require_roles
from chalkline.modules.subjects import access, listing, service
from chalkline.modules.subjects.models import Subject
from chalkline.modules.subjects.schemas import (
    SubjectPage,
    SubjectPath,
    SubjectRequest,
    SubjectResponse,
)

blueprint = create_blueprint("subjects")


@blueprint.get("/subjects", responses={200: SubjectPage})
@require_roles(Role.TEACHER, Role.OFFICER, Role.ADMIN)
def list_subjects(query: PageQuery) -> SubjectPage:
    return listing.list_subjects(query)


@blueprint.post("/subjects", responses={200: SubjectResponse})
@require_roles(Role.ADMIN)
def create_subject(body: SubjectRequest) -> SubjectResponse:
    subject = Subject()
    service.save_subject(subject, body.name)
    return SubjectResponse.model_validate(subject)


@blueprint.put("/subjects/<uuid:subject_id>", responses={200: SubjectResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def update_subject(path: SubjectPath, body: SubjectRequest) -> SubjectResponse:
    subject = access.get_subject(path.subject_id)
    service.save_subject(subject, body.name)
    return SubjectResponse.model_validate(subject)


@blueprint.delete("/subjects/<uuid:subject_id>", responses={204: None})
@require_roles(Role.ADMIN)
@define_setup_write
def delete_subject(path: SubjectPath) -> None:
    service.delete_subject(access.get_subject(path.subject_id))
