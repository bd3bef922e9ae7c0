#!/bin/sh
# Regenerates the fixtures in this directory. Requires ffmpeg, exiftool and ImageMagick.
set -eu
cd "$(dirname "$0")"

encode() { ffmpeg -loglevel error -y "$@"; }
tag() { exiftool -quiet -overwrite_original "$@"; }

# 64x32 as stored, red on the left and blue on the right; upright, red is on top.
for extension in jpg png webp; do
  convert -size 32x32 xc:red xc:blue +append -type TrueColor -strip "located.$extension"
  tag -Orientation#=6 -GPSLatitude=48.8584 -GPSLatitudeRef=N -GPSLongitude=2.2945 -GPSLongitudeRef=E \
    -GPSMapDatum=+48.8584 -XMP:Location=+48.8584 "located.$extension"
done

frames="-f lavfi -i color=red:size=64x32:rate=2"
encode $frames -t 2 -c:v libx264 -metadata location=+48.8584+002.2945/ -movflags faststart+use_metadata_tags located.mp4

encode $frames -t 2 -c:v libx265 -x265-params log-level=none:info=0 -tag:v hvc1 portrait-hevc.mov
tag -Rotation=90 -Keys:GPSCoordinates='48.8584, 2.2945' portrait-hevc.mov

printf '1\n00:00:00,000 --> 00:00:01,000\nGPS +48.8584\n\n2\n00:00:01,000 --> 00:00:02,000\nGPS +48.8584 end\n' |
  encode $frames -f srt -i - -t 2 -c:v libx264 -c:s mov_text route-track.mp4

encode -f lavfi -i anullsrc=sample_rate=8000 -t 1 -c:a aac audio-only.mp4
encode $frames -t 2 -c:v libx264 -movflags frag_keyframe+empty_moov fragmented.mp4
convert -size 8x8 xc:red xc:blue animated.webp
