#pragma once

#include <audioapi/core/AudioNode.h>
#include <audioapi/core/AudioParam.h>
#include <audioapi/core/BaseAudioContext.h>

#include <functional>
#include <memory>
#include <string>
#include <unordered_map>
#include <vector>

/** One line of a trace. See `GraphCommand` in
 * test/fakes/recording-audio-graph.ts. */
struct Command {
  std::string name;
  std::string targetId;
  std::vector<std::string> values;
};

/**
 * Applies commands to the library's core, and does what its JavaScript classes
 * and JSI host objects do on the way: a change goes through the audio thread's
 * queue, and a time is clamped to the present.
 */
class GraphPlayer {
public:
  /** `frames` is what `createBuffer` and `setCurve` refer to by offset and
   * length. */
  GraphPlayer(float sampleRate, std::vector<float> frames);

  void applyCommand(const Command &command);
  /** Drops the reference to a node or buffer, as the garbage collector does. */
  void releaseHandle(const std::string &id);
  const audioapi::DSPAudioBuffer &renderBlock();

  /** Renders until the core has destroyed every node that it can. */
  void destroyUnusedNodes();
  /** The weak pointer that tracks a node keeps its storage allocated. */
  void eraseExpiredNodes();
  size_t getBufferByteCount() const;
  size_t countLiveNodes() const;
  size_t getDroppedCommandCount() const { return droppedCommandCount_; }

private:
  using Node = std::shared_ptr<audioapi::AudioNode>;
  using Parameter = std::shared_ptr<audioapi::AudioParam>;

  void applyCreation(const Command &command);
  void applyConnection(const Command &command);
  void applyAutomation(const Command &command);
  void applySourceCommand(const Command &command);
  void applyCurve(const Command &command);

  void addNode(const std::string &id, const Node &node,
               const std::vector<Parameter> &parameters);
  Parameter getParameter(const std::string &parameterId) const;
  void enqueueChange(std::function<void()> change);
  void flushDestructionQueue();

  std::shared_ptr<audioapi::BaseAudioContext> context_;
  std::shared_ptr<audioapi::DSPAudioBuffer> output_;
  std::vector<float> frames_;
  std::unordered_map<std::string, Node> nodes_;
  std::unordered_map<std::string, std::shared_ptr<audioapi::AudioBuffer>>
      buffers_;
  std::vector<std::weak_ptr<audioapi::AudioNode>> createdNodes_;
  size_t droppedCommandCount_ = 0;
};
