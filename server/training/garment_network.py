"""A small residual network that maps a premultiplied RGBA cutout to garment type logits."""

import torch
from torch import nn

from garment_dataset import GARMENT_TYPES


def create_convolution(input_channels: int, output_channels: int, stride: int = 1) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, 3, stride, padding=1, bias=False),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, channels: int, depth: int) -> None:
        super().__init__()
        self.layers = nn.Sequential(*(create_convolution(channels, channels) for _ in range(depth)))

    def forward(self, features: torch.Tensor) -> torch.Tensor:
        residual: torch.Tensor = self.layers(features)
        return features + residual


class GarmentNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.stem = create_convolution(4, 24, stride=2)
        self.body = nn.Sequential(
            create_convolution(24, 48, stride=2),
            ResidualBlock(48, depth=1),
            create_convolution(48, 96, stride=2),
            ResidualBlock(96, depth=2),
            create_convolution(96, 192, stride=2),
            ResidualBlock(192, depth=2),
        )
        self.head = nn.Sequential(nn.Dropout(0.2), nn.Linear(192, len(GARMENT_TYPES)))

    def forward(self, images: torch.Tensor) -> torch.Tensor:
        """`images` holds values in 0..1. Color is centered so that black differs from empty."""
        color, alpha = images[:, :3], images[:, 3:]
        centered = torch.cat([2 * color - alpha, alpha], dim=1)
        features = self.body(self.stem(centered.contiguous(memory_format=torch.channels_last)))
        logits: torch.Tensor = self.head(features.mean(dim=(2, 3)))
        return logits
