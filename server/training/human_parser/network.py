"""A small U-Net with self-attention at its lowest resolution."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from human_parser.dataset import INPUT_HEIGHT, INPUT_WIDTH, LABELS, PRESENCE_THRESHOLDS, TAG_COUNT

BOTTLENECK_CHANNELS = 128
BOTTLENECK_STRIDE = 16


def create_convolution(
    input_channels: int, output_channels: int, kernel_size: int = 3, stride: int = 1
) -> nn.Sequential:
    """Return a convolution followed by batch normalization and ReLU."""
    return nn.Sequential(
        nn.Conv2d(
            input_channels, output_channels, kernel_size, stride, kernel_size // 2, bias=False
        ),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )


class EncoderStage(nn.Module):
    """Halves the resolution, then applies residual convolutions."""

    def __init__(self, input_channels: int, output_channels: int, depth: int) -> None:
        super().__init__()
        self.downsample = create_convolution(input_channels, output_channels, stride=2)
        self.blocks = nn.ModuleList(
            create_convolution(output_channels, output_channels) for _ in range(depth)
        )

    def forward(self, features: Tensor) -> Tensor:
        features = self.downsample(features)
        for block in self.blocks:
            features = features + block(features)
        return features


class DecoderStage(nn.Module):
    """Doubles the resolution and merges the encoder's features of that resolution."""

    def __init__(self, input_channels: int, output_channels: int) -> None:
        super().__init__()
        self.project = create_convolution(input_channels, output_channels, kernel_size=1)
        self.merge = create_convolution(output_channels, output_channels)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        upsampled = functional.interpolate(self.project(features), scale_factor=2.0)
        merged: Tensor = self.merge(upsampled + skip)
        return merged + upsampled


class HumanParser(nn.Module):
    """Maps a matted person (premultiplied RGB and matte) to three sets of logits.

    They are the labels at stride 2, the dataset's tags at stride 8, and image-level presence of
    a person followed by each of the six garment categories.
    """

    def __init__(self) -> None:
        super().__init__()
        self.encoder2 = EncoderStage(4, 24, depth=0)
        self.encoder4 = EncoderStage(24, 40, depth=1)
        self.encoder8 = EncoderStage(40, 72, depth=2)
        self.encoder16 = EncoderStage(72, BOTTLENECK_CHANNELS, depth=1)
        token_count = INPUT_WIDTH * INPUT_HEIGHT // BOTTLENECK_STRIDE**2
        self.positions = nn.Parameter(torch.randn(1, token_count, BOTTLENECK_CHANNELS) * 0.2)
        self.attention = nn.Sequential(
            *(
                nn.TransformerEncoderLayer(
                    BOTTLENECK_CHANNELS, 4, 256, dropout=0, batch_first=True, norm_first=True
                )
                for _ in range(2)
            ),
            nn.LayerNorm(BOTTLENECK_CHANNELS),
        )
        self.dropout = nn.Dropout2d(0.1)
        self.decoder8 = DecoderStage(BOTTLENECK_CHANNELS, 72)
        self.decoder4 = DecoderStage(72, 40)
        self.decoder2 = DecoderStage(40, 24)
        self.label_head = nn.Conv2d(24, len(LABELS), 1)
        self.tag_head = nn.Conv2d(72, TAG_COUNT, 1)
        self.presence_head = nn.Linear(BOTTLENECK_CHANNELS, 1 + len(PRESENCE_THRESHOLDS))

    def forward(self, image: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        stride2 = self.encoder2(image)
        stride4 = self.encoder4(stride2)
        stride8 = self.encoder8(stride4)
        stride16 = self.encoder16(stride8)
        tokens = self.attention(stride16.flatten(2).transpose(1, 2) + self.positions)
        context = self.dropout(tokens.transpose(1, 2).reshape(stride16.shape))
        decoded8 = self.decoder8(context, stride8)
        decoded2 = self.decoder2(self.decoder4(decoded8, stride4), stride2)
        presence = self.presence_head(context.mean(dim=(2, 3)))
        return self.label_head(decoded2), self.tag_head(decoded8), presence
