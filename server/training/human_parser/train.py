"""Trains the human parser from scratch on the CPU, saving a checkpoint as it goes."""

import argparse
import logging
import random
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from human_parser.augmentation import Sample, augment_person, create_negative_sample, crop_person
from human_parser.dataset import (
    IGNORE_INDEX,
    LABELS,
    PRESENCE_THRESHOLDS,
    ByteArray,
    list_garment_cutouts,
    load_person_photos,
    load_tag_labels,
)
from human_parser.network import HumanParser
from muon import Muon

BATCH_SIZE = 12
NEGATIVE_BATCH_PROBABILITY = 0.6
WARMUP_FRACTION = 0.02
WEIGHT_DECAY = 0.025
MUON_LEARNING_RATE_RATIO = 4.5
CHECKPOINT_INTERVAL_STEPS = 400

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Batch:
    """The network's input and a target for each of its outputs."""

    images: Tensor
    labels: Tensor
    tags: Tensor
    presence: Tensor


def compute_presence(labels: ByteArray, *, has_person: bool) -> list[float]:
    """Return the presence target: a person, then each of the six garment categories."""
    areas = np.bincount(labels.ravel(), minlength=len(LABELS))[1 : len(LABELS)]
    shares = areas[: len(PRESENCE_THRESHOLDS)] / max(int(areas.sum()), 1)
    return [float(has_person), *(shares > PRESENCE_THRESHOLDS).astype(float)]


def create_batch(samples: list[Sample], tag_labels: ByteArray) -> Batch:
    """Stack `samples`, with pixels scaled to -2..2 and premultiplied by the matte."""
    pixels = np.stack([sample.pixels for sample in samples])
    mattes = np.stack([sample.matte for sample in samples])[..., None]
    tags = np.stack([sample.tags for sample in samples])
    labels = tag_labels[tags[:, ::2, ::2]]
    images = np.concatenate([(pixels * 4 - 2) * mattes, mattes], axis=3)
    presence = [
        compute_presence(sample_labels, has_person=sample.has_person)
        for sample, sample_labels in zip(samples, labels, strict=True)
    ]
    return Batch(
        images=torch.from_numpy(images).permute(0, 3, 1, 2),
        labels=torch.from_numpy(labels).long(),
        tags=torch.from_numpy(tags[:, 4::8, 4::8]).long(),
        presence=torch.tensor(presence, dtype=torch.float32),
    )


def compute_loss(network: HumanParser, batch: Batch) -> Tensor:
    """Return cross-entropy on every output, plus a Dice term that favors small classes."""
    label_logits, tag_logits, presence_logits = network(batch.images)
    is_labelled = batch.labels != IGNORE_INDEX
    targets = batch.labels[is_labelled]
    log_probabilities = label_logits.contiguous().log_softmax(dim=1)
    probabilities = log_probabilities.exp() * is_labelled[:, None]
    target_probabilities = probabilities.gather(1, (batch.labels * is_labelled)[:, None])[:, 0]
    overlaps = torch.zeros(len(LABELS)).index_add(0, targets, target_probabilities[is_labelled])
    totals = probabilities.sum(dim=(0, 2, 3)) + targets.bincount(minlength=len(LABELS))
    dice_loss = 1 - ((2 * overlaps + 10) / (totals + 10)).mean()
    loss: Tensor = (
        functional.nll_loss(log_probabilities, batch.labels, ignore_index=IGNORE_INDEX)
        + 0.7 * dice_loss
        + 0.4 * functional.cross_entropy(tag_logits, batch.tags, ignore_index=IGNORE_INDEX)
        + 0.3 * functional.binary_cross_entropy_with_logits(presence_logits, batch.presence)
    )
    return loss


@torch.no_grad()
def measure_label_iou(network: HumanParser, batch: Batch) -> dict[str, float]:
    """Return each label's intersection over union across `batch`."""
    network.eval()
    predictions = network(batch.images)[0].argmax(dim=1)
    network.train()
    scores = {}
    for index, label in enumerate(LABELS):
        predicted, expected = predictions == index, batch.labels == index
        scores[label] = round(float((predicted & expected).sum() / (predicted | expected).sum()), 2)
    return scores


def parse_arguments() -> argparse.Namespace:
    """Parse the command line."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--steps", type=int, default=16000)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--threads", type=int, default=2)
    parser.add_argument("--learning-rate", type=float, default=0.005)
    return parser.parse_args()


def train_network(arguments: argparse.Namespace) -> None:
    """Train for `arguments.steps` batches, with a linearly decaying learning rate."""
    random.seed(arguments.seed)
    torch.manual_seed(arguments.seed)
    torch.set_num_threads(arguments.threads)
    photos, holdout_photos = load_person_photos(arguments.data_directory)
    cutout_paths = list_garment_cutouts(arguments.data_directory)
    tag_labels = load_tag_labels(arguments.data_directory)
    holdout = create_batch([crop_person(photo) for photo in holdout_photos], tag_labels)

    network = HumanParser()
    matrices = {
        name: parameter
        for name, parameter in network.named_parameters()
        if parameter.ndim in (2, 4) and "head" not in name
    }
    muon = Muon(matrices.values(), WEIGHT_DECAY)
    adam = torch.optim.Adam(
        parameter for name, parameter in network.named_parameters() if name not in matrices
    )

    for step in range(1, arguments.steps + 1):
        progress = step / arguments.steps
        samples = [
            augment_person(photo, bag_source=random.choice(photos))
            for photo in random.sample(photos, BATCH_SIZE)
        ]
        if random.random() < NEGATIVE_BATCH_PROBABILITY:
            samples[0] = create_negative_sample(random.choice(photos), random.choice(cutout_paths))
        loss = compute_loss(network, create_batch(samples, tag_labels))
        network.zero_grad()
        torch.autograd.backward(loss)
        learning_rate = arguments.learning_rate * min(progress / WARMUP_FRACTION, 1 - progress)
        adam.param_groups[0]["lr"] = learning_rate
        adam.step()
        muon.update_kernels(learning_rate * MUON_LEARNING_RATE_RATIO)
        if step % CHECKPOINT_INTERVAL_STEPS == 0:
            torch.save(network.state_dict(), arguments.checkpoint)
            scores = measure_label_iou(network, holdout)
            logger.info("step %d (%.0f%%), holdout IoU %s", step, progress * 100, scores)
    torch.save(network.state_dict(), arguments.checkpoint)
    logger.info("finished, holdout IoU %s", measure_label_iou(network, holdout))


if __name__ == "__main__":
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    train_network(parse_arguments())
