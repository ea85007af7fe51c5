from chalkline.common.constraints import delete_unless_referenced
from chalkline.common.errors import ValidationError
from chalkline.infra.database import get_session
from chalkline.modules.subjects.models import Subject, normalize_subject_name


def save_subject(subject: Subject, name: str) -> None:
    """Create or rename `subject`. A rename cascades to every record that stores its name."""
    subject.name = name
    subject.normalized_name = normalize_subject_name(name)
    get_session().add(subject)
    get_session().flush()


def delete_subject(subject: Subject) -> None:
    if not delete_unless_referenced(subject):
        raise ValidationError(
            f"{subject.name} is in use, so it can’t be deleted.", code="subject_in_use"
        )
