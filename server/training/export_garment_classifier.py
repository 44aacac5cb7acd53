"""Writes a checkpoint to server/models as ONNX, with the garment type of each output as JSON."""

import argparse
import json
from pathlib import Path

import onnx
import torch
from torch import nn
from torch.nn import functional

from garment_dataset import GARMENT_TYPES, INPUT_SIZE
from garment_network import GarmentNetwork

MODEL_PATH = Path(__file__).parent.parent / "models" / "garment-classifier.onnx"
ZOOM_OUT_MARGIN = 4


class ViewAveragedClassifier(nn.Module):
    """Averages the type probabilities over an image, a zoomed-out copy, and their mirrors."""

    def __init__(self, network: GarmentNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, image: torch.Tensor) -> torch.Tensor:
        zoomed_out = functional.interpolate(
            functional.pad(image, [ZOOM_OUT_MARGIN] * 4), INPUT_SIZE, mode="bilinear"
        )
        views = torch.cat([image, zoomed_out])
        logits: torch.Tensor = self.network(torch.cat([views, views.flip(3)]))
        return logits.softmax(dim=1).mean(dim=0)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_path", type=Path)
    network = GarmentNetwork()
    network.load_state_dict(torch.load(parser.parse_args().checkpoint_path)["network"])
    program = torch.onnx.export(
        ViewAveragedClassifier(network).eval(),
        (torch.zeros(1, 4, INPUT_SIZE, INPUT_SIZE),),
        input_names=["input"],
        output_names=["output"],
    )
    assert program is not None
    model = program.model_proto
    for node in model.graph.node:
        # The exporter records stack traces, which hold local file paths.
        node.ClearField("metadata_props")
    onnx.save(model, MODEL_PATH)
    MODEL_PATH.with_suffix(".json").write_text(json.dumps(GARMENT_TYPES, indent=2) + "\n")


if __name__ == "__main__":
    main()
