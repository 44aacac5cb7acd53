"""Turns clean street photos into the kind of input that the server receives."""

import random
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from human_parser.dataset import (
    IGNORE_INDEX,
    INPUT_HEIGHT,
    INPUT_WIDTH,
    TAG_COUNT,
    ByteArray,
    FloatArray,
    PersonPhoto,
)

INPUT_SIZE = (INPUT_WIDTH, INPUT_HEIGHT)
SKIN_TAG = 41
HAIR_TAG = 19
BAG_TAGS = (2, 33)
PASTED_BAG_PROBABILITY = 0.3
UNRECOLORED_TAGS = (0, SKIN_TAG, HAIR_TAG)
DEEP_SKIN_GAIN = np.array([0.36, 0.29, 0.27])


@dataclass(frozen=True)
class Sample:
    """RGB pixels and matte in 0..1 at the input size, with per-pixel tag indexes."""

    pixels: FloatArray
    matte: FloatArray
    tags: ByteArray
    has_person: bool = True


def convert_to_floats(image: Image.Image) -> FloatArray:
    """Return the pixels of `image` in 0..1."""
    return np.asarray(image, dtype=np.float32) / np.float32(255)


def crop_person(photo: PersonPhoto) -> Sample:
    """Stretch the person's bounds to the input size, without augmentation."""
    image = photo.image.resize(INPUT_SIZE, Image.Resampling.BILINEAR, photo.bounds)
    tags = np.array(photo.tags.resize(INPUT_SIZE, Image.Resampling.NEAREST, photo.bounds))
    return Sample(convert_to_floats(image), (tags > 0).astype(np.float32), tags)


def sample_crop_transform(photo: PersonPhoto) -> tuple[float, ...]:
    """Return a jittered, sheared and sometimes mirrored affine map from input to photo."""
    left, top, right, bottom = (float(value) for value in photo.bounds)
    width, height = right - left, bottom - top
    left -= width * random.triangular(-0.08, 0.3, 0)
    right += width * random.triangular(-0.08, 0.3, 0)
    top -= height * random.triangular(-0.03, 0.06, 0)
    are_feet_out_of_frame = random.random() < 0.12
    bottom += height * (
        random.uniform(-0.4, -0.08) if are_feet_out_of_frame else random.triangular(-0.02, 0.09, 0)
    )
    if random.random() < 0.5:
        left, right = right, left
    shear_x, shear_y = random.gauss(0, 0.04), random.gauss(0, 0.07)
    return (
        (right - left) / INPUT_WIDTH, shear_x, left - shear_x * INPUT_HEIGHT / 2,
        shear_y, (bottom - top) / INPUT_HEIGHT, top - shear_y * INPUT_WIDTH / 2,
    )  # fmt: skip


def recolor_regions(pixels: FloatArray, tags: ByteArray) -> FloatArray:
    """Give garments new colors that keep their texture, and vary the skin tone."""
    gains = np.ones((TAG_COUNT, 3), dtype=np.float32)
    offsets = np.zeros((TAG_COUNT, 3), dtype=np.float32)
    sparse_tags, sparse_pixels = tags[::4, ::4], pixels[::4, ::4]
    for tag in np.unique(sparse_tags):
        if tag in UNRECOLORED_TAGS or random.random() < 0.5:
            continue
        tint = np.array([random.gauss(0, 1) for _ in range(3)]) * random.uniform(0, 0.2)
        color = np.clip(random.uniform(0.05, 0.85) + tint, 0.03, 0.95)
        gains[tag] = random.uniform(0.6, 1.4)
        offsets[tag] = color - sparse_pixels[sparse_tags == tag].mean(axis=0) * gains[tag]
    if random.random() < 0.45:
        gains[SKIN_TAG] = DEEP_SKIN_GAIN ** random.uniform(-0.1, 1)
        gains[HAIR_TAG] = random.uniform(0.3, 1.1)
    return pixels * gains.take(tags, axis=0) + offsets.take(tags, axis=0)


def vary_lighting(pixels: FloatArray) -> FloatArray:
    """Apply exposure, a color cast and, for dim rooms, sensor noise."""
    is_dim = random.random() < 0.2
    exposure = random.uniform(0.35, 0.7) if is_dim else random.uniform(0.8, 1.2)
    warmth = random.gauss(0.06 if is_dim else 0, 0.05)
    gains = np.array([1 + warmth, 1, 1 - warmth], dtype=np.float32) * exposure
    lit = np.clip(pixels, 0, 1) ** random.uniform(0.75, 1.3) * gains
    if is_dim:
        lit += np.random.default_rng(random.getrandbits(32)).normal(0, 0.012, lit.shape)
    return np.clip(lit, 0, 1).astype(np.float32)


def sample_box(max_width: int, max_height: int) -> tuple[int, int, int, int]:
    """Return a random rectangle whose center lies inside the input."""
    x, y = random.randrange(INPUT_WIDTH), random.randrange(INPUT_HEIGHT)
    half_width, half_height = random.randint(3, max_width // 2), random.randint(3, max_height // 2)
    return (x - half_width, y - half_height, x + half_width, y + half_height)


def create_imperfect_matte(tags: ByteArray) -> FloatArray:
    """Return the silhouette with a shifted edge and leftover patches of background and floor."""
    silhouette = Image.fromarray((tags > 0).astype(np.uint8) * 255)
    if random.random() < 0.3:
        for _ in range(random.randint(1, 3)):
            ImageDraw.Draw(silhouette).ellipse(sample_box(50, 120), fill=255)
    if random.random() < 0.12:
        left, top = random.randint(-20, 35), INPUT_HEIGHT - random.randint(15, 40)
        floor_patch = (left, top, left + random.randint(40, 110), INPUT_HEIGHT + 5)
        ImageDraw.Draw(silhouette).ellipse(floor_patch, fill=255)
    blurred = convert_to_floats(silhouette.filter(ImageFilter.BoxBlur(random.uniform(0.5, 2))))
    matte: FloatArray = np.clip((blurred - random.uniform(0.2, 0.6)) * 3 + 0.5, 0, 1)
    return matte


def draw_phone(pixels: FloatArray, matte: FloatArray, tags: ByteArray) -> None:
    """Draw a phone and the hand that holds it over the face or chest, in place."""
    x, y = random.randint(25, 60), random.randint(10, 80)
    width, height = random.randint(9, 16), random.randint(18, 28)
    phone = np.s_[y : y + height, x : x + width]
    hand = np.s_[y + height // 2 : y + height + 5, x - 4 : x + width // 2]
    skin_pixels = pixels[tags == SKIN_TAG]
    pixels[phone] = random.random() ** 2 + np.array([random.gauss(0, 0.04) for _ in range(3)])
    matte[phone], tags[phone] = 1, 0
    if len(skin_pixels) > 0:
        pixels[hand], matte[hand], tags[hand] = skin_pixels.mean(axis=0), 1, SKIN_TAG


def sample_view(photo: PersonPhoto) -> tuple[FloatArray, ByteArray]:
    """Return the pixels and tags of a random crop of `photo`."""
    transform = sample_crop_transform(photo)
    affine = Image.Transform.AFFINE
    image = photo.image.transform(INPUT_SIZE, affine, transform, Image.Resampling.BILINEAR)
    tags = np.array(photo.tags.transform(INPUT_SIZE, affine, transform))
    return convert_to_floats(image), tags


def paste_bag(pixels: FloatArray, tags: ByteArray, bag_source: PersonPhoto) -> None:
    """Copy the bag of `bag_source`, if it has one, to the same position, in place."""
    source_pixels, source_tags = sample_view(bag_source)
    is_bag = np.isin(source_tags, BAG_TAGS)
    pixels[is_bag], tags[is_bag] = source_pixels[is_bag], source_tags[is_bag]


def augment_person(photo: PersonPhoto, bag_source: PersonPhoto) -> Sample:
    """Return one randomly augmented view of `photo`, sometimes with the bag of `bag_source`."""
    pixels, tags = sample_view(photo)
    if random.random() < PASTED_BAG_PROBABILITY:
        paste_bag(pixels, tags, bag_source)
    pixels = recolor_regions(pixels, tags)
    matte = create_imperfect_matte(tags)
    if random.random() < 0.2:
        draw_phone(pixels, matte, tags)
    return Sample(vary_lighting(pixels), matte, tags)


def create_negative_sample(photo: PersonPhoto, cutout_path: Path) -> Sample:
    """Return a sample with no person: a lone garment, or scenery in an arbitrary shape."""
    cutout = Image.open(cutout_path).convert("RGBA").resize(INPUT_SIZE)
    image, matte = cutout.convert("RGB"), cutout.getchannel("A")
    if random.random() < 0.35:
        scenery_bounds = (0, 0, max(photo.bounds[0], 8), photo.image.height)
        image = photo.image.resize(INPUT_SIZE, box=scenery_bounds)
        matte = Image.new("L", INPUT_SIZE)
        for _ in range(random.randint(2, 8)):
            draw = ImageDraw.Draw(matte)
            random.choice([draw.ellipse, draw.rectangle])(sample_box(160, 400), fill=255)
    tags = np.full((INPUT_HEIGHT, INPUT_WIDTH), IGNORE_INDEX, dtype=np.uint8)
    pixels = vary_lighting(convert_to_floats(image))
    return Sample(pixels, convert_to_floats(matte), tags, has_person=False)
