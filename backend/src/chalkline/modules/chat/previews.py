"""The line that represents a message in the conversation list and in a notice."""

from chalkline.common.text import truncate_text
from chalkline.modules.attachments.schemas import AttachmentResponse
from chalkline.modules.chat.schemas import MessageContent

MAX_PREVIEW_LENGTH = 120


def format_preview(content: MessageContent, attachments: list[AttachmentResponse]) -> str:
    if content.voice:
        minutes, seconds = divmod(content.voice.duration_ms // 1000, 60)
        return f"Voice message ({minutes}:{seconds:02})"
    text = " ".join(content.text.split()) if content.text else _describe_attachments(attachments)
    return truncate_text(text, MAX_PREVIEW_LENGTH)


def _describe_attachments(attachments: list[AttachmentResponse]) -> str:
    are_photos = all(attachment.thumbnail_url for attachment in attachments)
    if len(attachments) == 1:
        return "Photo" if are_photos else attachments[0].name
    return f"{len(attachments)} {'photos' if are_photos else 'files'}"
