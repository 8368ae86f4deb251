/** Plays graph commands on the page's Web Audio, and returns both channels as base64 float32. */
globalThis.replayCommands = async function replayCommands(commands, sampleRate) {
  const BLOCK_FRAME_COUNT = 128;
  const frameCount = commands
    .filter(({ name }) => name === 'render')
    .reduce((sum, { values }) => sum + values[0] * BLOCK_FRAME_COUNT, 0);
  // One block longer, because a context cannot suspend at its very end.
  const context = new OfflineAudioContext(2, frameCount + BLOCK_FRAME_COUNT, sampleRate);
  const objects = new Map([['0', context.destination]]);

  function getObject(id) {
    const [nodeId, parameterName] = id.split('.');
    return parameterName ? objects.get(nodeId)[parameterName] : objects.get(nodeId);
  }

  const creators = {
    createBuffer(_values, frames) {
      const buffer = context.createBuffer(1, frames.length, sampleRate);
      buffer.copyToChannel(frames, 0);
      return buffer;
    },
    createSource: () => new AudioBufferSourceNode(context),
    createFilter: () => new BiquadFilterNode(context),
    createGain: ([gain, channelCount, channelCountMode]) =>
      new GainNode(context, { gain, channelCount, channelCountMode }),
    createPanner: ([pan]) => new StereoPannerNode(context, { pan }),
    createWaveShaper: () => new WaveShaperNode(context),
  };

  const operations = {
    connect: (node, [id]) => node.connect(getObject(id)),
    disconnect: (node, [id]) => node.disconnect(getObject(id)),
    disconnectAll: (node) => node.disconnect(),
    setCurve: (node, _values, curve) => Object.assign(node, { curve }),
    setBuffer: (node, [id]) => Object.assign(node, { buffer: getObject(id) }),
    setLoop: (node, [loop]) => Object.assign(node, { loop }),
    setLoopStart: (node, [loopStart]) => Object.assign(node, { loopStart }),
    setLoopEnd: (node, [loopEnd]) => Object.assign(node, { loopEnd }),
    start: (node, values) => node.start(...values),
    stop: (node, values) => node.stop(...values),
    setValue: (parameter, values) => parameter.setValueAtTime(...values),
    linearRamp: (parameter, values) => parameter.linearRampToValueAtTime(...values),
    setTarget: (parameter, values) => parameter.setTargetAtTime(...values),
    cancelAndHold: (parameter, values) => parameter.cancelAndHoldAtTime(...values),
  };

  let rendering = null;
  let renderedFrameCount = 0;
  for (const { name, targetId, values, base64Frames } of commands) {
    const frames = base64Frames && new Float32Array(Uint8Array.fromBase64(base64Frames).buffer);
    if (name === 'render') {
      renderedFrameCount += values[0] * BLOCK_FRAME_COUNT;
      // A suspension is rounded up to a block.
      const suspension = context.suspend((renderedFrameCount - 1) / sampleRate);
      if (rendering) await context.resume();
      else rendering = context.startRendering();
      await suspension;
    } else if (name in creators) {
      objects.set(targetId, creators[name](values, frames));
    } else {
      operations[name](getObject(targetId), values, frames);
    }
  }
  await context.resume();

  const output = await rendering;
  return [0, 1].map((channel) => new Uint8Array(output.getChannelData(channel).buffer).toBase64());
};
