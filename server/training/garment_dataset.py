"""Loads the garment classifier's examples as square, premultiplied RGBA tensors."""

import csv
from collections import Counter
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import torch
from PIL import Image

INPUT_SIZE = 96

# The key order is the order of the model's outputs.
CATEGORY_BY_TYPE = {
    "t-shirt": "top",
    "long-sleeve": "top",
    "shirt": "top",
    "blouse": "top",
    "polo": "top",
    "tank-top": "top",
    "hoodie": "top",
    "top": "top",
    "pants": "bottom",
    "shorts": "bottom",
    "skirt": "bottom",
    "dress": "dress",
    "jacket": "outerwear",
    "blazer": "outerwear",
    "shoes": "shoes",
    "bag": "bag",
    "hat": "accessory",
    "scarf": "accessory",
    "belt": "accessory",
    "sunglasses": "accessory",
    "bodysuit": "other",
    "other": "other",
}
GARMENT_TYPES = list(CATEGORY_BY_TYPE)

RENAMED_LABELS = {
    "body": "bodysuit",
    "longsleeve": "long-sleeve",
    "outwear": "jacket",
    "undershirt": "tank-top",
}

# Street photos supply the types that the garment photos lack. Some shared types are included so
# that the model cannot identify a bag by the look of a street photo alone.
TYPE_BY_STREET_TAG = {
    "bag": "bag",
    "purse": "bag",
    "hat": "hat",
    "scarf": "scarf",
    "belt": "belt",
    "sunglasses": "sunglasses",
    "boots": "shoes",
    "dress": "dress",
    "skirt": "skirt",
    "shorts": "shorts",
}
MAX_STREET_BAG_COUNT = 260
MAX_STREET_COUNT_PER_TYPE = 45
MIN_STREET_PIXEL_COUNT_BY_TYPE = {"sunglasses": 700, "belt": 1200, "hat": 2500}
MIN_STREET_PIXEL_COUNT = 4000

Example = tuple[Image.Image, str]


def read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(newline="") as file:
        return list(csv.DictReader(file))


def read_garment_examples(directory: Path, split: str) -> Iterator[Example]:
    for row in read_rows(directory / "index.csv"):
        if row["split"] == split:
            label = row["label"].lower()
            cutout = Image.open(directory / "cutouts" / f"{row['id']}.webp").convert("RGBA")
            yield cutout, RENAMED_LABELS.get(label, label)


def read_street_examples(directory: Path, split: str) -> Iterator[Example]:
    type_by_index = {
        int(row["index"]): TYPE_BY_STREET_TAG[row["tag"]]
        for row in read_rows(directory / "tags.csv")
        if row["tag"] in TYPE_BY_STREET_TAG
    }
    counts: Counter[str] = Counter()
    for row in read_rows(directory / "index.csv"):
        if row["split"] != split:
            continue
        labels = np.asarray(Image.open(directory / "labels" / f"{row['id']}.png"))
        for index, garment_type in type_by_index.items():
            mask = labels == index
            max_count = MAX_STREET_BAG_COUNT if garment_type == "bag" else MAX_STREET_COUNT_PER_TYPE
            min_area = MIN_STREET_PIXEL_COUNT_BY_TYPE.get(garment_type, MIN_STREET_PIXEL_COUNT)
            if counts[garment_type] >= max_count or mask.sum() < min_area:
                continue
            counts[garment_type] += 1
            cutout = Image.open(directory / "photos" / f"{row['id']}.jpg").convert("RGB")
            cutout.putalpha(Image.fromarray(mask.astype(np.uint8) * 255))
            yield cutout.crop(cutout.getbbox()), garment_type


def convert_to_tensor(cutout: Image.Image) -> torch.Tensor:
    """Centers `cutout` in a transparent square. Mirrors src/analysis/garmentClassifier.ts."""
    scale = INPUT_SIZE / max(cutout.size)
    width, height = (max(1, round(side * scale)) for side in cutout.size)
    square = Image.new("RGBa", (INPUT_SIZE, INPUT_SIZE))
    resized = cutout.convert("RGBa").resize((width, height), Image.Resampling.LANCZOS)
    square.paste(resized, ((INPUT_SIZE - width) // 2, (INPUT_SIZE - height) // 2))
    return torch.from_numpy(np.array(square)).permute(2, 0, 1)


def load_split(data_directory: Path, split: str) -> tuple[torch.Tensor, torch.Tensor]:
    """Returns uint8 images of shape (n, 4, INPUT_SIZE, INPUT_SIZE) and GARMENT_TYPES indices."""
    examples = [
        (convert_to_tensor(cutout), GARMENT_TYPES.index(garment_type))
        for source in (
            read_garment_examples(data_directory / "garments", split),
            read_street_examples(data_directory / "full-body", split),
        )
        for cutout, garment_type in source
    ]
    images, type_indices = zip(*examples, strict=True)
    return torch.stack(images), torch.tensor(type_indices)
