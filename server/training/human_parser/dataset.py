"""Loads the Clothing Co-Parsing photos and defines the network's label spaces."""

import csv
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image

INPUT_WIDTH = 96
INPUT_HEIGHT = 288
TAG_COUNT = 59
IGNORE_INDEX = 255
HOLDOUT_INTERVAL = 12

# Channel order of the network's `labels` output.
LABELS = (
    "background", "top", "bottom", "dress", "outerwear", "shoes", "bag", "skin", "hair",
    "legwear", "hat", "glasses", "belt", "scarf", "accessory",
)  # fmt: skip
LABEL_OVERRIDES = {
    "hat": "hat",
    "glasses": "glasses",
    "sunglasses": "glasses",
    "belt": "belt",
    "scarf": "scarf",
}
# Minimum share of the person at which LABELS[1:7] count as present.
PRESENCE_THRESHOLDS = np.array([0.04, 0.04, 0.04, 0.04, 0.008, 0.008])

ByteArray = NDArray[np.uint8]
FloatArray = NDArray[np.float32]


@dataclass(frozen=True)
class PersonPhoto:
    """A downscaled photo, its per-pixel tag indexes and the person's bounds."""

    image: Image.Image
    tags: Image.Image
    bounds: tuple[int, int, int, int]


def read_rows(path: Path) -> list[dict[str, str]]:
    """Return the rows of the CSV file at `path`."""
    with path.open(newline="") as file:
        return list(csv.DictReader(file))


def load_tag_labels(data_directory: Path) -> ByteArray:
    """Return a lookup table from tag index to index in LABELS."""
    table = np.full(256, IGNORE_INDEX, dtype=np.uint8)
    for row in read_rows(data_directory / "full-body" / "tags.csv"):
        table[int(row["index"])] = LABELS.index(LABEL_OVERRIDES.get(row["tag"], row["class"]))
    return table


def load_person_photo(directory: Path, photo_id: str) -> PersonPhoto:
    """Load one photo at half size, which is close to the network's input scale."""
    image = Image.open(directory / "photos" / f"{photo_id}.jpg").convert("RGB").reduce(2)
    full_size_tags = Image.fromarray(np.array(Image.open(directory / "labels" / f"{photo_id}.png")))
    tags = full_size_tags.resize(image.size, Image.Resampling.NEAREST)
    bounds = tags.getbbox()
    if bounds is None:
        message = f"Photo {photo_id} has no labelled pixels"
        raise ValueError(message)
    return PersonPhoto(image, tags, bounds)


def load_person_photos(data_directory: Path) -> tuple[list[PersonPhoto], list[PersonPhoto]]:
    """Return the `train` split as training photos and a holdout for tuning."""
    directory = data_directory / "full-body"
    rows = [row for row in read_rows(directory / "index.csv") if row["split"] == "train"]
    photos = [load_person_photo(directory, row["id"]) for row in rows]
    training = [photo for index, photo in enumerate(photos) if index % HOLDOUT_INTERVAL != 0]
    return training, photos[::HOLDOUT_INTERVAL]


def list_garment_cutouts(data_directory: Path) -> list[Path]:
    """Return the single-garment training cutouts, which are examples of "no person"."""
    directory = data_directory / "garments"
    rows = read_rows(directory / "index.csv")
    return [directory / "cutouts" / f"{row['id']}.webp" for row in rows if row["split"] == "train"]
