from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.pagination import PageQuery
from chalkline.modules.auth.access import require_roles
from chalkline.modules.classes.access import (
    fetch_own_class_ids,
    get_teaching_class,
    get_writable_class,
)
from chalkline.modules.classes.schemas import ClassPath
from chalkline.modules.marks import access, listing, service
from chalkline.modules.marks.schemas import (
    AssessmentPath,
    AssessmentRequest,
    AssessmentResponse,
    CreateAssessmentRequest,
    MarkSheetPage,
    MarkSheetResponse,
    SaveMarksRequest,
    StudentMarksResponse,
)
from chalkline.modules.students.access import get_teaching_student
from chalkline.modules.students.schemas import StudentPath

blueprint = create_blueprint("marks")


@blueprint.get("/own-classes/marks", responses={200: MarkSheetPage})
@require_roles(Role.TEACHER, Role.ADMIN)
def list_own_mark_sheets(query: PageQuery) -> MarkSheetPage:
    """List the sheets of the classes that the caller personally teaches, for use offline."""
    page = fetch_own_class_ids(get_current_user(), query)
    return MarkSheetPage(items=listing.load_mark_sheets(page.items), next_cursor=page.next_cursor)


@blueprint.get("/classes/<uuid:class_id>/marks", responses={200: MarkSheetResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def get_mark_sheet(path: ClassPath) -> MarkSheetResponse:
    return listing.load_mark_sheet(get_teaching_class(get_current_user(), path.class_id).id)


@blueprint.post("/classes/<uuid:class_id>/marks", responses={204: None})
@require_roles(Role.TEACHER, Role.ADMIN)
def save_marks(path: ClassPath, body: SaveMarksRequest) -> None:
    """Apply all of the changes or none. An outdated `previousScore` is a `mark_conflict`."""
    user = get_current_user()
    school_class = get_teaching_class(user, path.class_id)
    assessment_ids = {change.assessment_id for change in body.changes}
    assessments = access.lock_writable_assessments(user, school_class, assessment_ids)
    service.save_marks(school_class, assessments, body.changes)


@blueprint.post("/classes/<uuid:class_id>/assessments", responses={200: AssessmentResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def create_assessment(path: ClassPath, body: CreateAssessmentRequest) -> AssessmentResponse:
    school_class = get_writable_class(get_current_user(), path.class_id, body.subject)
    return AssessmentResponse.model_validate(service.create_assessment(school_class, body))


@blueprint.put("/assessments/<uuid:assessment_id>", responses={200: AssessmentResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def update_assessment(path: AssessmentPath, body: AssessmentRequest) -> AssessmentResponse:
    user = get_current_user()
    assessment = access.lock_writable_assessment(user, path.assessment_id)
    get_writable_class(user, assessment.class_id, body.subject)
    service.update_assessment(assessment, body)
    return AssessmentResponse.model_validate(assessment)


@blueprint.delete("/assessments/<uuid:assessment_id>", responses={204: None})
@require_roles(Role.TEACHER, Role.ADMIN)
def delete_assessment(path: AssessmentPath) -> None:
    """Delete an assessment and its marks."""
    assessment = access.lock_writable_assessment(get_current_user(), path.assessment_id)
    service.delete_assessment(assessment)


@blueprint.get("/students/<uuid:student_id>/marks", responses={200: StudentMarksResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def get_student_marks(path: StudentPath) -> StudentMarksResponse:
    user = get_current_user()
    return listing.load_student_marks(user, get_teaching_student(user, path.student_id))
