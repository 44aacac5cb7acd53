"""Exports a checkpoint as the ONNX file that the server loads."""

import argparse
from pathlib import Path

import onnx
import torch
from torch import Tensor, nn

from human_parser.dataset import INPUT_HEIGHT, INPUT_WIDTH
from human_parser.network import HumanParser


class DeployedParser(nn.Module):
    """Maps RGB plus matte (height, width, 4) in 0..255 to channels-last probabilities.

    Each output is the mean over the image and its mirror image.
    """

    def __init__(self, network: HumanParser) -> None:
        super().__init__()
        self.network = network

    def forward(self, image: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        channels = image.permute(2, 0, 1) / 255
        pixels, matte = channels[:3], channels[3:]
        premultiplied = torch.cat([(pixels * 4 - 2) * matte, matte])
        labels, tags, presence = self.network(torch.stack([premultiplied, premultiplied.flip(2)]))
        return average_views(labels), average_views(tags), presence.mean(dim=0).sigmoid()


def average_views(logits: Tensor) -> Tensor:
    """Average the probabilities of a view and its mirror image, channels last."""
    probabilities = logits.softmax(dim=1)
    return ((probabilities[0] + probabilities[1].flip(2)) / 2).permute(1, 2, 0)


def export_network(checkpoint: Path, output_path: Path) -> None:
    """Write the network in `checkpoint` to `output_path`."""
    network = HumanParser()
    network.load_state_dict(torch.load(checkpoint))
    program = torch.onnx.export(
        DeployedParser(network).eval(),
        (torch.zeros(INPUT_HEIGHT, INPUT_WIDTH, 4),),
        input_names=["image"],
        output_names=["labels", "tags", "presence"],
    )
    assert program is not None
    model = program.model_proto
    for node in model.graph.node:
        # The exporter records stack traces, which hold local file paths.
        node.ClearField("metadata_props")
    onnx.save(model, output_path)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    export_network(arguments.checkpoint, arguments.output_path)
