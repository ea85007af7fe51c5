"""Draws the demo school's logo."""

from io import BytesIO

from PIL import Image, ImageDraw

from chalkline.modules.schools.schemas import BrandingImageKind
from chalkline.modules.schools.service import replace_branding_image
from dev.server.seed.demo_school import DemoSchool


def seed_branding(demo: DemoSchool) -> None:
    logo = Image.new("RGB", (1024, 1024), "white")
    canvas = ImageDraw.Draw(logo)
    canvas.circle((360, 500), 180, fill="#14B8A6")
    canvas.circle((664, 500), 180, fill="#0D9488")
    canvas.circle((512, 360), 205, fill="#2DD4BF")
    for branch in [(512, 850, 512, 420), (512, 690, 380, 560), (512, 610, 640, 490)]:
        canvas.line(branch, fill="#134E4A", width=44)
        canvas.circle(branch[:2], 21, fill="#134E4A")
        canvas.circle(branch[2:], 21, fill="#134E4A")

    stream = BytesIO()
    logo.save(stream, "PNG")
    replace_branding_image(demo.school, BrandingImageKind.LOGO, stream)
