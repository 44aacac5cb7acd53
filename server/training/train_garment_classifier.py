"""Trains the garment classifier from scratch. Resumes from the checkpoint file if it exists."""

import argparse
import time
from pathlib import Path

import torch
from torch.nn import functional

from garment_augmentation import augment_images
from garment_dataset import CATEGORY_BY_TYPE, GARMENT_TYPES, INPUT_SIZE, load_split
from garment_network import GarmentNetwork
from muon import Muon

BATCH_SIZE = 96
MUON_LEARNING_RATE = 0.03
ADAM_LEARNING_RATE = 0.004
WARMUP_FRACTION = 0.03
# Early epochs run at a lower resolution, which halves their cost.
LOW_RESOLUTION_SIZE = 64
LOW_RESOLUTION_FRACTION = 0.55
# 0 samples the types as they occur; 1 samples every type equally often.
BALANCE_EXPONENT = 0.3

CATEGORIES = sorted(set(CATEGORY_BY_TYPE.values()))
CATEGORY_INDICES = torch.tensor([CATEGORIES.index(name) for name in CATEGORY_BY_TYPE.values()])


def sum_by_category(logits: torch.Tensor) -> torch.Tensor:
    return logits.softmax(dim=1) @ functional.one_hot(CATEGORY_INDICES).float()


def compute_loss(logits: torch.Tensor, type_indices: torch.Tensor) -> torch.Tensor:
    type_loss = functional.cross_entropy(logits, type_indices, label_smoothing=0.1)
    category_loss = functional.nll_loss(
        sum_by_category(logits).clamp(min=1e-8).log(), CATEGORY_INDICES[type_indices]
    )
    return type_loss + 0.5 * category_loss


def measure_category_accuracy(network: GarmentNetwork, data_directory: Path) -> float:
    images, type_indices = load_split(data_directory, "validation")
    with torch.no_grad():
        predictions = sum_by_category(network.eval()(images / 255)).argmax(dim=1)
    return (predictions == CATEGORY_INDICES[type_indices]).float().mean().item()


def train_network(
    data_directory: Path, checkpoint_path: Path, epoch_count: int, seed: int
) -> GarmentNetwork:
    images, type_indices = load_split(data_directory, "train")
    type_counts = torch.bincount(type_indices, minlength=len(GARMENT_TYPES))
    sample_weights = type_counts[type_indices].float() ** -BALANCE_EXPONENT
    step_count = len(images) // BATCH_SIZE

    network = GarmentNetwork()
    muon = Muon((weight for weight in network.body.parameters() if weight.ndim == 4), 0.03)
    other_weights = [
        *network.stem.parameters(),
        *(weight for weight in network.body.parameters() if weight.ndim != 4),
        *network.head.parameters(),
    ]
    adam = torch.optim.AdamW(other_weights, weight_decay=0.01)

    first_epoch = 0
    if checkpoint_path.exists():
        checkpoint = torch.load(checkpoint_path)
        network.load_state_dict(checkpoint["network"])
        adam.load_state_dict(checkpoint["adam"])
        first_epoch = checkpoint["epoch"] + 1

    for epoch in range(first_epoch, epoch_count):
        torch.manual_seed(seed * epoch_count + epoch)
        start_time, total_loss = time.monotonic(), 0.0
        size = LOW_RESOLUTION_SIZE if epoch < LOW_RESOLUTION_FRACTION * epoch_count else INPUT_SIZE
        samples = torch.multinomial(sample_weights, step_count * BATCH_SIZE, replacement=True)
        for step, batch in enumerate(samples.view(step_count, BATCH_SIZE)):
            progress = (epoch + (step + 1) / step_count) / epoch_count
            rate_factor = min(progress / WARMUP_FRACTION, 1 - progress)
            logits = network(augment_images(images[batch] / 255, size))
            loss = compute_loss(logits, type_indices[batch])
            network.zero_grad()
            torch.autograd.backward(loss)
            adam.param_groups[0]["lr"] = ADAM_LEARNING_RATE * rate_factor
            adam.step()
            muon.update_kernels(MUON_LEARNING_RATE * rate_factor)
            total_loss += loss.item()
        state = {"network": network.state_dict(), "adam": adam.state_dict(), "epoch": epoch}
        torch.save(state, checkpoint_path)
        duration = time.monotonic() - start_time
        print(f"epoch {epoch}: loss {total_loss / step_count:.3f}, {duration:.0f} s", flush=True)
    return network


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("--epochs", type=int, default=40)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()
    torch.manual_seed(arguments.seed)
    network = train_network(
        arguments.data_directory, arguments.checkpoint_path, arguments.epochs, arguments.seed
    )
    accuracy = measure_category_accuracy(network, arguments.data_directory)
    print(f"validation category accuracy, street cutouts included: {accuracy:.3f}")


if __name__ == "__main__":
    main()
