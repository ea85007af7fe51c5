"""Generates the voice message and the document in the demo school's chats."""

import math
import wave
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw

from chalkline.modules.chat.schemas import VoiceMetadata

SAMPLE_RATE = 8000
NOTE_FREQUENCIES = [262, 330, 392, 523, 392, 330, 262]
MELODY_METADATA = VoiceMetadata(
    duration_ms=len(NOTE_FREQUENCIES) * 1000,
    waveform=[
        round(20 + 80 * abs(math.sin(index * 0.8) * math.cos(index * 0.2))) for index in range(28)
    ],
)


@cache
def synthesize_melody() -> bytes:
    """Return an 8-bit WAV file with one fading note per second."""
    times = [index / SAMPLE_RATE for index in range(SAMPLE_RATE)]
    samples = bytes(
        round(128 + 60 * (1 - time) * math.sin(math.tau * frequency * time))
        for frequency in NOTE_FREQUENCIES
        for time in times
    )
    output = BytesIO()
    with wave.open(output, "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(1)
        file.setframerate(SAMPLE_RATE)
        file.writeframes(samples)
    return output.getvalue()


def draw_consent_form() -> bytes:
    return draw_document("Museum visit: consent form\n\nStudent:\n\nGuardian:\n\nSignature:")


@cache
def draw_document(text: str) -> bytes:
    """Return a PDF file with `text` on its only page."""
    page = Image.new("RGB", (595, 842), "white")
    ImageDraw.Draw(page).text((60, 80), text, fill="black", font_size=24)
    output = BytesIO()
    page.save(output, "PDF")
    return output.getvalue()
