from datetime import timedelta

from chalkline.common.clock import get_current_time
from chalkline.infra.scheduler import Job
from chalkline.modules.attachments.models import Attachment
from chalkline.modules.attachments.service import delete_matching_attachments

UNATTACHED_RETENTION = timedelta(days=7)


def purge_unattached_uploads() -> None:
    cutoff = get_current_time() - UNATTACHED_RETENTION
    delete_matching_attachments(Attachment.record_id.is_(None), Attachment.created_at < cutoff)


JOBS = [Job(purge_unattached_uploads, timedelta(hours=1))]
